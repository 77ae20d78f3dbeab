import type { ServerEventHandlers } from '../types';

export const chatEventHandlers = {} satisfies Partial<ServerEventHandlers>;
