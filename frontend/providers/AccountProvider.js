import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { createAccount, createSession, endSession, eraseAccount } from '../api/accounts';
import { onRequestFailure, setSignedInToken } from '../api/client';
import { queryClient } from '../api/queryClient';
import { eraseUserData, onChangeElsewhere } from '../storage';
import { readSignIn, writeSignIn } from '../storage/signIn';

const PRIVATE_QUERIES = ['me', 'moderation'];

const AccountContext = createContext(null);

/** `{ ready, user, token, signIn, signUp, signOut, deleteAccount, updateUser }` */
export const useAccount = () => useContext(AccountContext);

export default function AccountProvider({ children }) {
  const [account, setAccount] = useState({ ready: false, user: null, token: null });
  const latest = useRef(account);

  const adopt = useCallback((signIn) => {
    const { user = null, token = null } = signIn ?? {};
    if (token !== latest.current.token) {
      PRIVATE_QUERIES.forEach((key) => queryClient.removeQueries({ queryKey: [key] }));
    }
    latest.current = { ready: true, user, token };
    setSignedInToken(token);
    setAccount(latest.current);
  }, []);

  const actions = useMemo(() => {
    async function switchTo(signIn) {
      await writeSignIn(signIn);
      adopt(signIn);
    }

    return {
      signIn: async (credentials) => switchTo(await createSession(credentials)),
      signUp: async (details) => switchTo(await createAccount(details)),
      async signOut() {
        // Signing out must work offline too; the server then lets the unused token expire.
        endSession(latest.current.token).catch(() => {});
        await switchTo(null);
      },
      async deleteAccount() {
        const { user } = latest.current;
        await eraseAccount();
        await switchTo(null);
        // The account's reports counted in scores that are on show.
        queryClient.invalidateQueries({ refetchType: 'none' });
        await eraseUserData(user.id);
      },
      async updateUser(user) {
        const { token, user: current } = latest.current;
        if (user.id === current?.id && user.role !== current.role) await switchTo({ token, user });
      },
    };
  }, [adopt]);

  useEffect(() => {
    readSignIn().then(adopt);

    // Browser tabs share one sign-in.
    return onChangeElsewhere(async () => {
      const signIn = await readSignIn();
      if ((signIn?.token ?? null) !== latest.current.token) adopt(signIn);
    });
  }, [adopt]);

  useEffect(
    () =>
      onRequestFailure((error, { token }) => {
        if (error.code !== 'not_signed_in' || !token || token !== latest.current.token) return;
        adopt(null);
        writeSignIn(null);
      }),
    [adopt],
  );

  const value = useMemo(() => ({ ...account, ...actions }), [account, actions]);

  return <AccountContext value={value}>{children}</AccountContext>;
}
