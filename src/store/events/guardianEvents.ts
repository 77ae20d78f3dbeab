import type { ServerEventHandlers } from '../types';

export const guardianEventHandlers = {} satisfies Partial<ServerEventHandlers>;
