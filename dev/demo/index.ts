import { registerRotorbook } from '@/register';

import { memoryServices } from '../memory/memoryServices';
import { demoFetch } from './demoFetch';

registerRotorbook(memoryServices(demoFetch));
