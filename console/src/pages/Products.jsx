import { number } from '@hopward/common/fields';
import { productForm } from '@hopward/common/schemas/shop';
import { useFormikContext } from 'formik';
import { Link, useParams } from 'react-router';
import { BeerField } from '../kit/BeerField';
import { CheckField, ConvertedField, PhotoField, SelectField, TextField } from '../kit/fields';
import { RecordForm } from '../kit/Form';
import { Badge, NewLink, Page } from '../kit/Page';
import { Table } from '../kit/Table';
import { writePrice } from '../kit/words';

const STORES = { import: 'Import store', points: 'Points mall', members: 'Members store' };

const COLUMNS = {
  Title: (product) => (
    <>
      <Link to={product.id}>{product.title}</Link> {!product.active && <Badge>Off sale</Badge>}
    </>
  ),
  Store: (product) => STORES[product.store],
  Price: (product) => writePrice(product.priceFen, product.pointsCost),
  Stock: (product) => product.stock || <Badge kind="bad">Sold out</Badge>,
  'Limit per person': (product) => product.limitPerUser,
};

export const Products = () => (
  <Page title="Products" actions={<NewLink noun="product" />}>
    <Table path="/admin/products" columns={COLUMNS} search="Title" empty="The stores are empty." />
  </Page>
);

const yuan = number({ min: 0.01, max: 1e6 }).refine((amount) => Number(amount.toFixed(2)) === amount);

/** What is not a price in yuan becomes NaN, which the schema refuses. */
const toFen = (typed) => typed && Math.round(yuan.safeParse(typed.replace(/[¥￥元]/g, '')).data * 100);

function PriceAndStock() {
  const { values } = useFormikContext();
  return (
    <>
      {values.store === 'points' ? (
        <TextField name="pointsCost" label="Points" inputMode="numeric" />
      ) : (
        <ConvertedField
          name="priceFen"
          label="Price (¥)"
          hint="Like 38 or 38.50."
          inputMode="decimal"
          show={(fen) => fen / 100}
          read={toFen}
        />
      )}
      {useParams().id === 'new' ? (
        <TextField name="stock" label="Stock" inputMode="numeric" />
      ) : (
        <TextField
          name="stockChange"
          label="Change the stock by"
          hint={`${values.stock} in stock when this page opened. Type 24 for a delivery, or -2 for breakage.`}
        />
      )}
    </>
  );
}

const BLANK = {
  store: '',
  title: '',
  description: '',
  photoUrl: null,
  beerId: '',
  priceFen: '',
  pointsCost: '',
  stock: '',
  stockChange: '',
  limitPerUser: '',
  active: true,
};

export const ProductForm = () => (
  <RecordForm path="/admin/products" noun="product" schema={productForm} blank={BLANK}>
    <TextField name="title" label="Title" />
    <SelectField name="store" label="Store" options={STORES} />
    <PriceAndStock />
    <TextField name="limitPerUser" label="Limit per person" inputMode="numeric" hint="Leave it empty for no limit." />
    <TextField name="description" label="Description" rows={4} wide />
    <BeerField hint="A linked beer shows Buy on its page." />
    <PhotoField name="photoUrl" label="Photo" />
    <CheckField name="active" label="On sale" />
  </RecordForm>
);
