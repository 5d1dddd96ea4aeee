import { HEAVY_JOBS } from './jobs';
import { serveJobs } from './serveJobs';

serveJobs(HEAVY_JOBS);
