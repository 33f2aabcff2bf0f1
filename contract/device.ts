import * as z from 'zod';

import { lineSchema } from './text';

export const deviceSchema = z.object({ pushToken: lineSchema(1024) });
