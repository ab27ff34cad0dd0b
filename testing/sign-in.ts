import { fetchProfileOf } from '@/lib/api/account';
import { MODES, type Mode } from '@/lib/domain/mode';
import { beginSession } from '@/providers/session/session';

/** For tests that mock `lib/api/account`. */
export async function signInAs(uid: string, defaultModes: Mode[] = [...MODES]): Promise<void> {
  jest.mocked(fetchProfileOf).mockResolvedValue({
    ...{ uid, displayName: 'Ann', email: 'ann@example.com', emailConfirmed: true, hasPassword: true },
    ...{
      phone: null,
      reachBy: 'call',
      assistance: [],
      defaultModes,
      preferences: {},
      traveller: null,
      createdAt: '2027-06-01T08:00:00Z',
    },
  });
  await beginSession({ accessToken: 'access', refreshToken: 'refresh' });
}
