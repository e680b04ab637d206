import type { Catalog } from '../en';

export const yogas: Catalog['yogas'] = {
  hamsa: {
    name: '天鹅瑜伽（Hamsa）',
    description: '木星有力地坐镇四个角宫之一，您的明理与善良容易赢得信任。',
  },
  malavya: {
    name: '玛拉维亚瑜伽（Malavya）',
    description: '金星有力地坐镇四个角宫之一，魅力、审美和舒适的家对您来说往往水到渠成。',
  },
  ruchaka: {
    name: '鲁查卡瑜伽（Ruchaka）',
    description: '火星有力地坐镇四个角宫之一，您多半既敢带头，也有劲做到底。',
  },
  bhadra: {
    name: '巴德拉瑜伽（Bhadra）',
    description: '水星有力地坐镇四个角宫之一，您往往学得快，也讲得清。',
  },
  shasha: {
    name: '沙沙瑜伽（Shasha）',
    description: '土星有力地坐镇四个角宫之一，耐心和踏实能为您赢得长久的尊重与重托。',
  },
  dharma_karmadhipati: {
    name: '法业双主瑜伽（Dharma Karmadhipati）',
    description: '掌管福运与志业的行星彼此相连，您在自己认同的事上往往做得最好，也最受认可。',
  },
  lakshmi: {
    name: '吉祥天女瑜伽（Lakshmi）',
    description: '掌管福运的行星在重要宫位中很有力，安适、好运和慷慨之心可以一同增长。',
  },
  gajakesari: {
    name: '象狮瑜伽（Gajakesari）',
    description: '木星与您的月亮同宫或互成角宫，沉稳的心性和好名声能助您走过挫折。',
  },
  raja: {
    name: '王者瑜伽（Raja）',
    description: '掌管行动与运气的行星彼此相连，您的努力往往赶得上机会，别人也愿意跟随您。',
  },
  yogakaraka: {
    name: '瑜伽卡拉卡（Yogakaraka）',
    description: '一颗位置良好的行星同时掌管行动与运气，进步会来得更顺，在它的运期尤其如此。',
  },
  saraswati: {
    name: '辩才天女瑜伽（Saraswati）',
    description: '水星、木星和金星都落在有利的宫位，您可能有学问、文字或音乐上的天赋。',
  },
  adhi: {
    name: '阿迪瑜伽（Adhi）',
    description: '水星、木星和金星聚在月亮的对面，可靠的伙伴和从容的领导方式能让路更好走。',
  },
  maha_parivartana: {
    name: '大互换瑜伽（Maha Parivartana）',
    description: '吉宫的主星互换星座，一个方面的成功往往会带动另一个方面。',
  },
  dhana: {
    name: '财富瑜伽（Dhana）',
    description: '掌管财富宫位的行星彼此相连，日子久了，您可能既善积累，也善守成。',
  },
  neecha_bhanga: {
    name: '落陷解除王者瑜伽（Neecha Bhanga）',
    description: '一颗落陷的行星得到了有力的扶持，起初的难处有望变成您的长处。',
  },
  chamara: {
    name: '拂尘瑜伽（Chamara）',
    description: '吉星扶持着星盘中的关键宫位，别人往往愿意听您说话，也看重您的学识。',
  },
  kalanidhi: {
    name: '艺藏瑜伽（Kalanidhi）',
    description: '水星和金星共同扶持学识之宫里的木星，艺术或学问上的本领能为您赢得赞赏。',
  },
  parvata: {
    name: '山岳瑜伽（Parvata）',
    description: '吉星守着角宫，且没有凶星同处，生活能给您稳固的根基，还有余力分享。',
  },
  shankha: {
    name: '法螺瑜伽（Shankha）',
    description: '命主星有力，才华与努力的宫主星又相互配合，公正和好学能带来知足的生活。',
  },
  lagnadhi: {
    name: '上升阿迪瑜伽（Lagnadhi）',
    description: '吉星安稳地落在您的第7宫和第8宫，良伴和周到的性情常让您心安。',
  },
  amala: {
    name: '无垢瑜伽（Amala）',
    description: '您的第10宫只有吉星而无凶星，您往往以诚实厚道为人所知。',
  },
  vasumati: {
    name: '瓦苏玛蒂瑜伽（Vasumati）',
    description: '水星、木星和金星都落在从月亮算起的成长宫，您拥有的往往会靠自己的努力越积越多。',
  },
  chandra_mangala: {
    name: '月火瑜伽（Chandra Mangala）',
    description: '月亮与火星同处一个星座，您往往很有办法，心动就能行动。',
  },
  budha_aditya: {
    name: '水日瑜伽（Budha Aditya）',
    description: '水星与太阳同处一个星座而未被光芒遮蔽，聪慧好奇让您学什么都快。',
  },
  guru_mangala: {
    name: '木火瑜伽（Guru Mangala）',
    description: '木星与火星同宫或相对，您往往把劲用在值得的目标上，还能带动别人。',
  },
  shubha_kartari: {
    name: '吉星夹拱瑜伽（Shubha Kartari）',
    description: '吉星护在上升点两侧，需要时常有人相助，别人也愿意关照您。',
  },
  harsha: {
    name: '喜悦瑜伽（Harsha）',
    description: '掌管障碍的行星落在能化弊为利的宫位，您往往能乐观地从困难中恢复。',
  },
  sarala: {
    name: '萨拉拉瑜伽（Sarala）',
    description: '掌管变故的行星落在能化弊为利的宫位，面对突变，您也能勇敢而清醒。',
  },
  vimala: {
    name: '清净瑜伽（Vimala）',
    description: '掌管损耗的行星落在能化弊为利的宫位，您往往独立，也懂得珍惜所有。',
  },
  durudhara: {
    name: '杜鲁达拉瑜伽（Durudhara）',
    description: '月亮两侧都有行星，您常感到有依靠，也乐于回馈。',
  },
  sunapha: {
    name: '苏那法瑜伽（Sunapha）',
    description: '紧随月亮的星座里有行星相助，您往往靠自己的才智和努力前进。',
  },
  anapha: {
    name: '阿那法瑜伽（Anapha）',
    description: '月亮之前的星座里有行星相助，您从容和气，与人相处愉快，独处也自在。',
  },
  ubhayachari: {
    name: '乌巴亚查里瑜伽（Ubhayachari）',
    description: '太阳两侧都有行星，恰到好处的自信让您和各种人都合得来。',
  },
  vesi: {
    name: '维西瑜伽（Vesi）',
    description: '紧随太阳的星座里有行星相助，您往往诚实公正，因而受人信任。',
  },
  vasi: {
    name: '瓦西瑜伽（Vasi）',
    description: '太阳之前的星座里有行星相助，您往往能干、大方，记性也好。',
  },
};
