import { parsePairs } from '../parsePairs';

/**
 * Everyday words that the dictionary lacks, or lists without their usual neutral tone.
 * `/` separates the accepted readings, preferred first.
 */
export const COMMON_READINGS = parsePairs(`
  你好:nǐhǎo 您好:nínhǎo 不客气:búkèqi 没问题:méiwèntí 中国:zhōngguó 上海:shànghǎi
  东西:dōngxi/dōngxī 地方:dìfang/dìfāng 告诉:gàosu/gàosù 多少:duōshao/duōshǎo
  知道:zhīdào/zhīdao 哪里:nǎlǐ 小姐:xiǎojiě 学生:xuésheng/xuéshēng 先生:xiānsheng/xiānshēng
  早上:zǎoshang/zǎoshàng 晚上:wǎnshang/wǎnshàng 便宜:piányi 故事:gùshi/gùshì
  关系:guānxi/guānxì 没关系:méiguānxi/méiguānxì 生意:shēngyi/shēngyì 大夫:dàifu
  妻子:qīzi/qīzǐ 买卖:mǎimai/mǎimài 人家:rénjia/rénjiā 精神:jīngshén/jīngshen
  好吃:hǎochī 好学:hàoxué/hǎoxué 好好:hǎohǎo/hǎohāo 大意:dàyì/dàyi 聪明:cōngming/cōngmíng
  名字:míngzi 清楚:qīngchu/qīngchǔ 厉害:lìhai/lìhài 脑袋:nǎodai 打扮:dǎban 打听:dǎting
  主意:zhǔyi/zhúyi 照顾:zhàogù/zhàogu 运气:yùnqi/yùnqì 味道:wèidào/wèidao 位置:wèizhì/wèizhi
  态度:tàidù/tàidu 太阳:tàiyáng/tàiyang 别人:biérén/biéren 大人:dàrén/dàren 夫人:fūrén/fūren
  还是:háishi/háishì 老是:lǎoshì/lǎoshi 道理:dàolǐ/dàoli 好处:hǎochù/hǎochu 坏处:huàichù/huàichu
  活泼:huópō/huópo 价钱:jiàqian/jiàqián 力量:lìliàng/lìliang 记住:jìzhù/jìzhu 值得:zhídé/zhíde
  熟悉:shúxī/shúxi 老婆:lǎopo/lǎopó 小朋友:xiǎopéngyǒu/xiǎopéngyou 得出:déchū 变为:biànwéi
  穿着:chuānzhe/chuānzhuó
  谁:shéi/shuí 这个:zhège/zhègè/zhèige 那个:nàge/nàgè/nèige 哪个:nǎge/nǎgè/něige
  喂:wèi/wéi 嗯:èn 呣:èn 哟:yō 哦:ò 了:le 着:zhe/zháo 呢:ne 吧:ba 吗:ma 啦:la 嘛:ma 啊:a 呀:ya
`);

/** Characters whose reading as a word depends on the sense. Each listed one is accepted. */
export const POLYPHONE_READINGS = parsePairs(`
  得:de/děi/dé 地:de/dì 还:hái/huán 长:cháng/zhǎng 行:xíng/háng 只:zhǐ/zhī 为:wèi/wéi
  教:jiāo/jiào 觉:jiào/jué 重:zhòng/chóng 种:zhǒng/zhòng 数:shù/shǔ 干:gàn/gān 空:kōng/kòng
  倒:dào/dǎo 背:bèi/bēi 假:jiǎ/jià 调:tiáo/diào 弹:tán/dàn 转:zhuǎn/zhuàn 量:liàng/liáng
  差:chà/chā 当:dāng/dàng 乐:lè/yuè 处:chù/chǔ 朝:cháo/zhāo 传:chuán/zhuàn 藏:cáng/zàng
  盛:shèng/chéng 系:xì/jì 落:luò/là 薄:báo/bó 血:xuè/xiě 熟:shú/shóu 划:huá/huà 应:yīng/yìng
  这:zhè/zhèi 那:nà/nèi 哪:nǎ/něi 曾:céng/zēng 扇:shàn/shān 卷:juǎn/juàn 吐:tǔ/tù
`);

/** Interjections take their pitch from the sentence's intonation. */
export const INTERJECTION_PATTERN = /^[嗯呣哦噢喔啊呀哎唉哇哈嘿咦哟呃诶欸哼]+$/;
