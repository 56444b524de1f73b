import { caller } from './call';

export const askAssistant = caller('askAssistant');
