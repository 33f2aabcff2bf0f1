import { type Complaint } from '../define';
import { bellyPain } from './belly-pain';
import { fever } from './fever';
import { other } from './other';

export const COMPLAINTS: readonly Complaint[] = [bellyPain, fever, other];
