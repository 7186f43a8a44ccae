# Model-written. docs/lessons.md describes the fields. The first option is the correct one.

- id: four-tones
  badge: ā á
  title: { en: The four tones, zh: 四声 }
  explanation:
    en: 'Pitch is part of every Mandarin word. The mark over the vowel draws the tone: high and level, rising, low and dipping, or falling.'
    zh: 声调是每个音节的一部分。元音上的符号画出了音高的走向：一声平，二声扬，三声拐弯，四声降。
  rule:
    en: 1 ā level · 2 á rising · 3 ǎ low · 4 à falling
    zh: 一声 ā 平；二声 á 扬；三声 ǎ 低；四声 à 降
  examples:
    - { text: 妈 | mā, en: mother }
    - { text: 麻 | má, en: hemp }
    - { text: 马 | mǎ, en: horse }
    - { text: 骂 | mà, en: to scold }
  questions:
    - { task: tone, text: chá, options: ['2', '1', '3', '4'] }
    - { task: tone, text: shuǐ, options: ['3', '1', '2', '4'] }
    - { task: tone, text: dà, options: ['4', '1', '2', '3'] }
  contrasts:
    - [妈 | mā, 麻 | má, 马 | mǎ, 骂 | mà]
    - [汤 | tāng, 糖 | táng, 躺 | tǎng, 烫 | tàng]
    - [衣 | yī, 姨 | yí, 椅 | yǐ, 意 | yì]

- id: second-third
  badge: á ǎ
  title: { en: Second or third tone?, zh: 二声与三声 }
  explanation:
    en: These two are the easiest to mix up. The second tone rises at once. The third stays low, and inside a sentence it usually doesn’t rise at all.
    zh: 这两个声调最容易混淆。二声直接上扬；三声要压低，在句中通常不再回升（半三声）。
  rule:
    en: The second tone rises, and the third stays low.
    zh: 二声上扬，三声压低。
  examples:
    - { text: 鱼 | yú, en: fish }
    - { text: 雨 | yǔ, en: rain }
    - { text: 老师 | lǎo shī, en: teacher }
    - { text: 美国 | Měi guó, en: the USA }
  questions:
    - { task: tone, text: mǎi, options: ['3', '2', '4'] }
    - { task: tone, text: lái, options: ['2', '3', '1'] }
    - { task: reading, text: 牛奶, options: [niú nǎi, niǔ nái, niū nài] }
  contrasts:
    - [鱼 | yú, 雨 | yǔ]
    - [湖 | hú, 虎 | hǔ]
    - [油 | yóu, 有 | yǒu]

- id: neutral-tone
  badge: ·a
  title: { en: The neutral tone, zh: 轻声 }
  explanation:
    en: Particles, suffixes and the second half of many family words have no tone of their own. They are short and light, and pinyin gives them no mark.
    zh: 助词、后缀和许多称谓词的第二个音节读轻声，又轻又短，拼音不标调号。
  rule:
    en: A syllable with no mark is short and light.
    zh: 不标调号的音节读得又轻又短。
  examples:
    - { text: '妈[妈] | mā ma', en: mum }
    - { text: '桌[子] | zhuō zi', en: table }
    - { text: '谢[谢] | xiè xie', en: thank you }
    - { text: '我[们] | wǒ men', en: we }
  questions:
    - { task: spoken, text: 爸爸, options: [bà ba, bà bà, bā bá] }
    - { task: spoken, text: 孩子, options: [hái zi, hái zǐ, hǎi zī] }
    - { task: spoken, text: 好吗, options: [hǎo ma, hǎo mā, háo mǎ] }
  contrasts:
    - [帘子 | lián zi, 莲子 | lián zǐ]

- id: third-tone-change
  badge: ǎ+ǎ
  title: { en: Two third tones, zh: 三声变调 }
  explanation:
    en: When two third tones meet, the first is said as a second tone. Pinyin still writes both as third tones.
    zh: 两个三声相连时，前一个读成二声。拼音仍然标原来的三声。
  rule:
    en: third + third is said as second + third
    zh: 三声 + 三声，读作二声 + 三声
  examples:
    - { text: '[你]好 | nǐ hǎo', en: hello }
    - { text: '[可]以 | kě yǐ', en: may }
    - { text: '[水]果 | shuǐ guǒ', en: fruit }
    - { text: '[很]好 | hěn hǎo', en: very good }
  questions:
    - { task: spoken, text: 你好 | nǐ hǎo, options: [ní hǎo, nǐ háo, nì hǎo] }
    - { task: spoken, text: 手表 | shǒu biǎo, options: [shóu biǎo, shǒu biáo, shōu biǎo] }
    - { task: spoken, text: 老师 | lǎo shī, options: [lǎo shī, láo shī, lào shī] }
  contrasts:
    - [雨伞 | yǔ sǎn, 预算 | yù suàn]

- id: bu
  badge: 不
  title: { en: The tones of 不, zh: “不”的变调 }
  explanation:
    en: 不 is normally a fourth tone. Before another fourth tone it becomes a second tone.
    zh: “不”本读四声，在另一个四声前读二声。
  rule:
    en: bú before a fourth tone · bù elsewhere
    zh: 四声前读 bú，其余读 bù
  examples:
    - { text: '[不]是 | bú shì', en: is not }
    - { text: '[不]对 | bú duì', en: incorrect }
    - { text: '[不]好 | bù hǎo', en: not good }
    - { text: '[不]忙 | bù máng', en: not busy }
  questions:
    - { task: spoken, text: 不去, options: [bú qù, bù qù, bǔ qù] }
    - { task: spoken, text: 不吃, options: [bù chī, bú chī, bū chī] }
    - { task: spoken, text: 不要, options: [bú yào, bù yào, bū yào] }
    - { task: spoken, text: 不来, options: [bù lái, bú lái, bǔ lái] }
  contrasts:
    - [不买 | bù mǎi, 不卖 | bú mài]

- id: yi
  badge: 一
  title: { en: The tones of 一, zh: “一”的变调 }
  explanation:
    en: 一 keeps its first tone when you count, and in dates and ordinals. Before a fourth tone it rises, and before the other tones it falls.
    zh: “一”单念或表示序数时读一声；在四声前读二声；在一、二、三声前读四声。
  rule:
    en: yí before a fourth tone · yì before the others · yī when counting
    zh: 四声前读 yí；其他声调前读 yì；单念和序数读 yī
  examples:
    - { text: '[一]样 | yí yàng', en: the same }
    - { text: '[一]起 | yì qǐ', en: together }
    - { text: '[一]天 | yì tiān', en: one day }
    - { text: '第[一] | dì yī', en: first }
  questions:
    - { task: spoken, text: 一次, options: [yí cì, yì cì, yǐ cì] }
    - { task: spoken, text: 一年, options: [yì nián, yí nián, yǐ nián] }
    - { task: spoken, text: 十一, options: [shí yī, shí yì, shí yí] }
    - { task: spoken, text: 一杯, options: [yì bēi, yí bēi, yǐ bēi] }
  contrasts:
    - [一杯 | yì bēi, 一倍 | yí bèi]

- id: erhua
  badge: 儿
  title: { en: The -r ending, zh: 儿化 }
  explanation:
    en: In many everyday words 儿 isn’t a syllable. Curl your tongue at the end of the syllable before it, dropping a final n or i.
    zh: 在许多口语词中，“儿”不单独成音节，而是让前一个音节卷舌，韵尾的 n 或 i 随之脱落。
  rule:
    en: The suffix 儿 adds -r to the syllable before it.
    zh: 后缀“儿”与前一个音节合读，写作 -r。
  examples:
    - { text: '哪[儿] | nǎr', en: where }
    - { text: '玩[儿] | wánr', en: to play }
    - { text: '一点[儿] | yì diǎnr', en: a little }
    - { text: '这[儿] | zhèr', en: here }
  questions:
    - { task: spoken, text: 那儿, options: [nàr, nà ér, nà rì] }
    - { task: spoken, text: 花儿, options: [huār, huā rén, huà ěr] }
    - { task: spoken, text: 女儿, options: [nǚ ér, nǚr, nǔr] }
  contrasts:
    - [那 | nà, 那儿 | nàr]
