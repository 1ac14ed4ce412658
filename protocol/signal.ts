import { z } from 'zod';
import { idSchema } from './people';

export const signalSchema = z.object({
  channelName: idSchema,
  description: z
    .object({ type: z.enum(['offer', 'answer']), sdp: z.string().max(6000) })
    .optional(),
  candidate: z
    .object({
      candidate: z.string().max(500),
      sdpMid: z.string().max(32).nullish(),
      sdpMLineIndex: z.int().min(0).max(0).nullish(),
      usernameFragment: z.string().max(256).nullish(),
    })
    .nullish(),
  /** Names the offerer's peer connection. An offer with a new name replaces the answerer's too. */
  connection: z.string().max(40).optional(),
  /** Counts that connection's offers. Answers and candidates repeat it, so late ones are known. */
  round: z.int().min(0).optional(),
  /** The answerer asks for an offer: an ICE restart, or a whole new connection. */
  request: z.enum(['restart', 'fresh']).optional(),
});
export type Signal = z.infer<typeof signalSchema>;
export type Description = NonNullable<Signal['description']>;
