import type { Gender, TypeCode } from '@voicematch/protocol';

export interface ProfileTables {
  profiles: {
    userId: string;
    nickname: string;
    gender: Gender;
    bio: string;
    avatarId: string | null;
    type: TypeCode | null;
    lastSeenAt: number;
  };
  avatars: { id: string; userId: string; image: Buffer };
  quizResults: {
    id: string;
    userId: string;
    /** JSON: the 20 answers. */
    answers: string;
    /** JSON: the sum on each axis. */
    scores: string;
    type: TypeCode;
    takenAt: number;
  };
}
