import { chinaDay } from '@hopward/common/chinaTime';
import { articleForm } from '@hopward/common/schemas/article';
import { Link } from 'react-router';
import { BeerField } from '../kit/BeerField';
import { PhotoField, SelectField, TextField } from '../kit/fields';
import { RecordForm } from '../kit/Form';
import { Badge, NewLink, Page } from '../kit/Page';
import { Table } from '../kit/Table';

const KINDS = { news: 'News', knowledge: 'Knowledge', daily_pick: 'Daily pick' };

const today = () => chinaDay(Date.now());

const COLUMNS = {
  Title: (article) => <Link to={article.id}>{article.title}</Link>,
  Kind: (article) => KINDS[article.kind],
  'Publish date': ({ publishDate }) => (
    <>
      {publishDate} {publishDate > today() && <Badge kind="waiting">Scheduled</Badge>}
    </>
  ),
};

export const Articles = () => (
  <Page title="Articles and daily picks" actions={<NewLink noun="article" />}>
    <Table path="/admin/articles" columns={COLUMNS} search="Title" empty="Nothing has been written yet." />
  </Page>
);

export const ArticleForm = () => (
  <RecordForm
    path="/admin/articles"
    noun="article"
    schema={articleForm}
    blank={{ kind: '', title: '', body: '', coverUrl: null, beerId: '', publishDate: today() }}
    deletable
  >
    <SelectField name="kind" label="Kind" options={KINDS} />
    <TextField name="publishDate" label="Publish date" type="date" hint="It appears at 00:00, China Standard Time." />
    <TextField name="title" label="Title" wide />
    <TextField name="body" label="Text" rows={12} wide />
    <BeerField hint="A daily pick needs one." />
    <PhotoField name="coverUrl" label="Cover" />
  </RecordForm>
);
