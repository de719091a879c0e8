import type { AccountRepository, SubscriptionRepository } from '../../data-store';
import type { Database } from './tables';

export function createAccountRepository(db: Database): AccountRepository {
  return {
    findOrCreateAccount: ({ email }) =>
      db
        .insertInto('accounts')
        .values({ email })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returningAll()
        .executeTakeFirstOrThrow(),
    async hasAccount({ accountId }) {
      return (
        (await db.selectFrom('accounts').select('id').where('id', '=', accountId).execute())
          .length > 0
      );
    },
    async updateAccount({ accountId, changes }) {
      await db.updateTable('accounts').set(changes).where('id', '=', accountId).execute();
    },
    async deleteAccount({ accountId }) {
      await db.deleteFrom('accounts').where('id', '=', accountId).execute();
    },
  };
}

export function createSubscriptionRepository(db: Database): SubscriptionRepository {
  return {
    async saveSubscription(subscription) {
      const rows = await db
        .insertInto('subscriptions')
        .values(subscription)
        .onConflict((conflict) =>
          conflict
            .columns(['store', 'token'])
            .doUpdateSet(subscription)
            .where('subscriptions.accountId', '=', subscription.accountId),
        )
        .returning('accountId')
        .execute();
      return rows.length > 0;
    },
    listSubscriptions: ({ accountId }) =>
      db.selectFrom('subscriptions').selectAll().where('accountId', '=', accountId).execute(),
    async deleteSubscription({ store, token }) {
      await db
        .deleteFrom('subscriptions')
        .where((eb) => eb.and({ store, token }))
        .execute();
    },
  };
}
