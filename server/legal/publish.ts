import { createHash } from 'node:crypto';
import type { Context } from '../context';

export interface Legal {
  termsVersion: string;
}

export async function publishLegal({
  settings,
}: Pick<Context, 'db' | 'settings' | 'clock'>): Promise<Legal> {
  const terms = `Terms of ${settings.operator.name}`;
  return { termsVersion: createHash('sha256').update(terms).digest('hex').slice(0, 12) };
}
