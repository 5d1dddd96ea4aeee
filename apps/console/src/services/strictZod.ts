import { config } from 'zod';

// Otherwise zod tries `eval` as it builds its first schema, which the content policy reports.
config({ jitless: true });
