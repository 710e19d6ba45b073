import mark from '@hopward/common/mark.svg';
import { Link } from 'react-router';

export const Brand = () => (
  <div className="brand">
    <img src={mark} alt="" />
    <div>
      Hopward<small>Operator’s console</small>
    </div>
  </div>
);

export const Page = ({ title, actions, children }) => (
  <>
    <header>
      <h1>{title}</h1>
      {actions}
    </header>
    {children}
  </>
);

export const NewLink = ({ noun }) => (
  <Link to="new" className="button primary">
    New {noun}
  </Link>
);

export const Badge = ({ kind = '', children }) => <span className={`badge ${kind}`}>{children}</span>;

export const Failure = ({ children }) => (
  <p className="failure" role="alert">
    {children}
  </p>
);

/** Gives a query's answer to `children`, or shows why there is none. */
export function Loaded({ query, children }) {
  if (query.data) return children(query.data);
  if (!query.error) return <p className="empty">Loading…</p>;
  return (
    <Failure>
      {query.error.message} <button onClick={() => query.refetch()}>Try again</button>
    </Failure>
  );
}
