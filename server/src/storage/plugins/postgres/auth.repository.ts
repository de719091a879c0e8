import { sql } from 'kysely';
import type { CounterRepository, SessionRepository, SignInCodeRepository } from '../../data-store';
import type { Database } from './tables';

export function createSignInCodeRepository(db: Database): SignInCodeRepository {
  return {
    async saveCode(code) {
      await db
        .insertInto('signInCodes')
        .values(code)
        .onConflict((conflict) => conflict.column('emailDigest').doUpdateSet(code))
        .execute();
    },
    async redeemCode({ emailDigest, codeDigest, now }) {
      const row = await db
        .updateTable('signInCodes')
        .set({
          remainingAttemptCount: sql`CASE WHEN code_digest = ${codeDigest} THEN 0 ELSE remaining_attempt_count - 1 END`,
        })
        .where('emailDigest', '=', emailDigest)
        .where('remainingAttemptCount', '>', 0)
        .where('expiresAt', '>', now)
        .returning('codeDigest')
        .executeTakeFirst();
      return row?.codeDigest === codeDigest;
    },
  };
}

export function createSessionRepository(db: Database): SessionRepository {
  return {
    async insertSession(session) {
      await db.insertInto('sessions').values(session).execute();
    },
    async findSession({ tokenDigest, now }) {
      const row = await db
        .selectFrom('sessions')
        .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
        .selectAll('accounts')
        .select(['sessions.id as sessionId', 'nextTokenDigest'])
        .where((eb) => eb.or({ tokenDigest, nextTokenDigest: tokenDigest }))
        .where('expiresAt', '>', now)
        .executeTakeFirst();
      if (!row) return null;
      const { sessionId, nextTokenDigest, ...account } = row;
      return { sessionId, account, isNextToken: nextTokenDigest === tokenDigest };
    },
    async updateSession({ sessionId, changes }) {
      await db.updateTable('sessions').set(changes).where('id', '=', sessionId).execute();
    },
    async deleteSession({ sessionId }) {
      await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    },
  };
}

export function createCounterRepository(db: Database): CounterRepository {
  return {
    incrementCounter: ({ key, now, windowMs }) =>
      db
        .insertInto('counters')
        .values({ key, count: 1, expiresAt: now + windowMs })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            count: sql`CASE WHEN counters.expires_at > ${now} THEN counters.count + 1 ELSE 1 END`,
            expiresAt: sql`CASE WHEN counters.expires_at > ${now} THEN counters.expires_at ELSE excluded.expires_at END`,
          }),
        )
        .returningAll()
        .executeTakeFirstOrThrow(),
  };
}
