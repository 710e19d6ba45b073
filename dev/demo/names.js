// Made-up names, each as [Chinese, English].

const pairs = (list) => list.split(',').map((entry) => entry.trim().split(/(?<=^\S+) /));

export const VENUE_NAMES =
  pairs(`麦浪 Barley Wave, 半醒 Half Awake, 梧桐 Plane Tree, 晚风 Night Breeze, 石库门 Stone Gate, 三巡 Third Round,
  渡口 Ferry Landing, 橘猫 Ginger Cat, 铜壶 Copper Kettle, 末班车 Last Train, 青苔 Moss, 白鹭 Egret, 邮差 Postman, 阁楼 Attic, 浮云 Drifting Cloud,
  灯塔 Lighthouse, 桂花 Osmanthus, 野酵 Wild Yeast, 慢船 Slow Boat, 屋檐 Eaves, 黑胶 Vinyl, 夜航 Night Flight, 回声 Echo, 小满 Grain Buds,
  弄堂 Alleyway, 竹影 Bamboo Shade, 老井 Old Well, 纸鸢 Paper Kite, 萤火 Firefly, 码头 Wharf, 山雾 Hill Mist, 红砖 Red Brick, 蝉鸣 Cicada,
  天台 Rooftop, 木桶 Firkin, 北窗 North Window, 醉鹅 Tipsy Goose, 梅雨 Plum Rain, 钟楼 Bell Tower, 狐步 Foxtrot`);

export const VENUE_KINDS = {
  bar: pairs('精酿 Taproom, 酒馆 Tavern, 啤酒屋 Beer House, 酒吧 Bar'),
  restaurant_bar: pairs('餐吧 Kitchen, 酿造食堂 Brewpub, 炭火精酿 Grill & Tap'),
  shop: pairs('瓶子店 Bottle Shop, 打酒站 Growlers'),
};

export const STREET_NAMES =
  pairs(`云麦 Yunmai, 青禾 Qinghe, 望江 Wangjiang, 栖霞 Qixia, 听雨 Tingyu, 金穗 Jinsui, 南柯 Nanke, 鹿鸣 Luming, 白榆 Baiyu,
  长亭 Changting, 枫桥 Fengqiao, 临泉 Linquan, 杏林 Xinglin, 月湾 Yuewan, 松涛 Songtao, 兰溪 Lanxi, 雁归 Yangui, 秋浦 Qiupu, 丹桂 Dangui, 柳岸 Liuan,
  星桥 Xingqiao, 芦荡 Ludang, 晴川 Qingchuan, 梅陇 Meilong, 碧梧 Biwu, 渔火 Yuhuo, 谷雨 Guyu, 春晓 Chunxiao, 竹溪 Zhuxi, 望山 Wangshan`);
