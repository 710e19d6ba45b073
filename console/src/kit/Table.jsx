import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useSearchParams } from 'react-router';
import { useDebounce } from 'use-debounce';
import { api } from '../api';
import { Failure, Loaded } from './Page';

/**
 * One of the server's collections. `columns` maps each heading to what a row shows under it, and `filter` is
 * `{ name, options }`, whose first option is the default. The search and the filter live in the address.
 */
export function Table({ path, columns, search, filter, empty }) {
  const [address, setAddress] = useSearchParams();
  const [q] = useDebounce(address.get('q') ?? '', 250);
  const chosen = filter && (address.get(filter.name) ?? Object.keys(filter.options)[0]);
  const params = { q, ...(filter && { [filter.name]: chosen }) };
  const query = useInfiniteQuery({
    queryKey: ['api', 'table', path, params],
    queryFn: ({ pageParam }) => api.get(path, { params: { ...params, limit: 50, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
  });
  const set = (name, value) => setAddress({ ...Object.fromEntries(address), [name]: value }, { replace: true });

  function table({ pages }) {
    const rows = pages.flatMap((page) => page.items);
    if (rows.length === 0) return <p className="card empty">{q ? `Nothing matches “${q}”.` : empty}</p>;
    return <Rows rows={rows} columns={columns} />;
  }

  return (
    <>
      {(search || filter) && (
        <div className="row">
          {search && (
            <input
              type="search"
              aria-label={search}
              placeholder={search}
              maxLength={100}
              defaultValue={q}
              onChange={(event) => set('q', event.target.value)}
            />
          )}
          {Object.entries(filter?.options ?? {}).map(([value, title]) => (
            <button key={value} aria-pressed={value === chosen} onClick={() => set(filter.name, value)}>
              {title}
            </button>
          ))}
        </div>
      )}
      <Loaded query={query}>{table}</Loaded>
      {query.data && query.error && <Failure>{query.error.message}</Failure>}
      {query.hasNextPage && (
        <button disabled={query.isFetching} onClick={() => query.fetchNextPage()}>
          Show more
        </button>
      )}
    </>
  );
}

export const Rows = ({ rows, columns }) => (
  <div className="card table">
    <table>
      <thead>
        <tr>
          {Object.keys(columns).map((heading) => (
            <th key={heading}>{heading}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, i) => (
          <tr key={row.id ?? i}>
            {Object.entries(columns).map(([heading, cell]) => (
              <td key={heading}>{cell(row)}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  </div>
);
