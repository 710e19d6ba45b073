export const address = {
  deliverTo: ['Deliver to', '收货地址'],
  needed: ['Add an address for the delivery first', '请先添加收货地址'],
  new: ['New address', '新增地址'],
  edit: ['Edit address', '编辑地址'],
  delete: ['Delete address', '删除地址'],
  none: ['No addresses yet', '还没有收货地址'],
  noneBody: ["You'll need one for orders and tastings.", '下单和报名试饮时会用到。'],
  name: ['Recipient', '收货人'],
  region: ['Province, city and district', '省、市、区'],
  line: ['Street, building and flat', '街道、楼栋、门牌号'],
  default: ['Default', '默认'],
  makeDefault: ['Use as default', '设为默认地址'],
};
