import { eq } from 'drizzle-orm';
import { sessions } from '../auth/auth.tables.js';
import { currentUserColumns, type CurrentUser, type Session } from '../auth/sessions.service.js';
import type { Context } from '../context.js';
import { runTransaction } from '../database/transaction.js';
import { ApiError } from '../http/api-error.js';
import { publishChange } from '../realtime/realtime.service.js';
import type { NewUser, User, UserChanges } from './users.schemas.js';
import { users } from './users.tables.js';

export async function findUserByPhone(context: Context, phone: string): Promise<User | null> {
  const [user] = await context.database
    .select(currentUserColumns)
    .from(users)
    .where(eq(users.phone, phone));
  return user ? { ...user, phone } : null;
}

/** Creates the account of the session's phone. A retry returns the existing account unchanged. */
export function registerUser(context: Context, session: Session, newUser: NewUser): Promise<User> {
  return runTransaction(context, async transaction => {
    const { database, clock } = transaction;
    await database
      .insert(users)
      .values({ ...newUser, phone: session.phone, createdAt: clock.now() })
      .onConflictDoNothing({ target: users.phone });

    // A staff account created after this session was opened needs its own, shorter session.
    const user = await findUserByPhone(transaction, session.phone);
    if (!user || (user.role === 'staff' && !session.user)) {
      throw new ApiError('unauthenticated', 'The account of this phone changed; sign in again');
    }
    await database.update(sessions).set({ userId: user.id }).where(eq(sessions.id, session.id));
    return user;
  });
}

export async function updateUser(
  context: Context,
  user: CurrentUser,
  changes: UserChanges,
): Promise<CurrentUser> {
  if (user.role === 'carer' && changes.displayName !== undefined) {
    throw new ApiError('forbidden', "Only staff change a carer's identity-checked displayName");
  }
  if (Object.keys(changes).length > 0) {
    await context.database.update(users).set(changes).where(eq(users.id, user.id));
    await publishChange(context, [user.id], ['Me', 'Notifications']);
  }
  return { ...user, ...changes };
}
