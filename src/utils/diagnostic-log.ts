import { format } from 'date-fns';

import { redactPrivateData } from './redaction';

const MAX_LINES = 200;
const MAX_LINE_LENGTH = 300;

let lines: string[] = [];

export function logDiagnostic(text: string): void {
  const line = `${format(new Date(), 'HH:mm:ss')} ${redactPrivateData(text).slice(0, MAX_LINE_LENGTH)}`;
  lines = [...lines, line].slice(-MAX_LINES);
}

export function getDiagnosticLog(): string {
  return lines.join('\n');
}
