import type { Services } from '../services/openServices';
import { createRequiredContext } from './requiredContext';

/** Hands the opened services to every screen. */
export const [ServicesProvider, useServices] = createRequiredContext<Services>('ServicesProvider');
