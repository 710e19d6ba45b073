import { api } from '../api';
import { Action } from '../kit/Action';
import { Photo } from '../kit/fields';
import { Badge, Page } from '../kit/Page';
import { Table } from '../kit/Table';
import { writeMoment } from '../kit/words';

const COLUMNS = {
  Post: (post) => (
    <>
      <strong>{post.title}</strong> {post.status === 'hidden' && <Badge kind="bad">Hidden</Badge>}
      <small>
        {post.author.nickname}, {writeMoment(post.createdAt)}
      </small>
      <p className="prose" tabIndex={0}>
        {[post.body, post.meetupPlace, ...Object.values(post.recipe ?? {})].filter(Boolean).join('\n')}
      </p>
      <div className="row">
        {post.photoUrls.map((url) => (
          <Photo key={url} url={url} />
        ))}
      </div>
    </>
  ),
  Reports: (post) => post.reasons.map((reason, i) => <p key={i}>{reason ?? 'No reason given'}</p>),
  Verdict({ id, status, waiting }) {
    const judge = (verdict) => () => api.patch(`/admin/posts/${id}`, { status: verdict });
    return (
      <div className="row">
        <Action run={judge('visible')} done="The post is visible">
          {status === 'hidden' ? 'Restore' : 'Keep visible'}
        </Action>
        {waiting && (
          <Action kind="danger" run={judge('hidden')} done="The post is hidden">
            {status === 'hidden' ? 'Keep hidden' : 'Hide'}
          </Action>
        )}
      </div>
    );
  },
};

export const Reports = () => (
  <Page title="Reported posts">
    <Table
      path="/admin/reports"
      columns={COLUMNS}
      filter={{ name: 'queue', options: { waiting: 'Waiting', hidden: 'Kept hidden' } }}
      empty="Nothing here."
    />
  </Page>
);
