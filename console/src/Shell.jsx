import { NavLink, Outlet } from 'react-router';
import { api, queryClient, setToken, useToken } from './api';
import { Brand } from './kit/Page';
import { Toast } from './kit/Toast';
import { SignIn } from './pages/SignIn';
import { SECTIONS } from './sections';

async function signOut() {
  // This browser forgets the token whether or not the server hears of it.
  await api.post('/auth/sign-out').catch(() => {});
  setToken(null);
  queryClient.removeQueries({ queryKey: ['api'] });
}

export function Shell() {
  if (!useToken()) return <SignIn />;
  return (
    <div className="shell">
      <nav aria-label="Sections">
        <Brand />
        {SECTIONS.map(({ path, title }) => (
          <NavLink key={path} to={`/${path}`}>
            {title}
          </NavLink>
        ))}
        <button onClick={signOut}>Sign out</button>
      </nav>
      <main>
        <Outlet />
      </main>
      <Toast />
    </div>
  );
}
