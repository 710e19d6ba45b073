import './styles.css';
import mark from '@hopward/common/mark.svg';
import { PALETTES } from '@hopward/common/palette';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, Navigate, RouterProvider } from 'react-router';
import { queryClient } from './api';
import { SECTIONS } from './sections';
import { Shell } from './Shell';

for (const [name, colour] of Object.entries(PALETTES.dark)) {
  if (typeof colour === 'string') document.documentElement.style.setProperty(`--${name}`, colour);
}

const pages = SECTIONS.flatMap(({ path, pages: byPath }) =>
  Object.entries(byPath).map(([rest, Component]) => ({ path: `${path}/${rest}`, Component })),
);

const home = <Navigate to="/venues" replace />;

const router = createBrowserRouter(
  [{ Component: Shell, children: [...pages, { index: true, element: home }, { path: '*', element: home }] }],
  { basename: '/console' },
);

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={queryClient}>
    <link rel="icon" href={mark} />
    <RouterProvider router={router} />
  </QueryClientProvider>,
);
