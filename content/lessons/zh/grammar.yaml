# Model-written. docs/lessons.md describes the fields. The first option is the correct one.

- id: shi
  badge: 是
  level: A1
  title: { en: 是 and 很, zh: “是”字句与形容词谓语句 }
  explanation:
    en: '是 links two nouns. An adjective needs no 是: it usually takes 很 instead, which here hardly means “very”. Put 不 before either for the negative.'
    zh: “是”连接两个名词。形容词作谓语时不用“是”，通常加“很”。否定时在前面加“不”。
  rule:
    en: noun 是 noun · noun 很 adjective · negative 不
    zh: 名词 + 是 + 名词；名词 + 很 + 形容词；否定用“不”
  examples:
    - { text: '我[是]学生。 | wǒ shì xuésheng', en: I am a student. }
    - { text: '她[很]忙。 | tā hěn máng', en: She is busy. }
    - { text: '他[不是]老师。 | tā bú shì lǎoshī', en: He isn’t a teacher. }
  questions:
    - text: 他___医生。 | tā ___ yīshēng
      options: [是 | shì, 很 | hěn, 吗 | ma]
      en: He is a doctor.
    - text: 今天___冷。 | jīntiān ___ lěng
      options: [很 | hěn, 是 | shì, 的 | de]
      en: It’s cold today.
    - text: 我___是中国人。 | wǒ ___ shì Zhōngguórén
      options: [不 | bú, 没 | méi, 很 | hěn]
      en: I’m not Chinese.
    - text: 这___我的书。 | zhè ___ wǒ de shū
      options: [是 | shì, 很 | hěn, 在 | zài]
      en: This is my book.
  sentences:
    - parts: [她 | tā, 不 | bú, 是 | shì, 我的 | wǒ de, 老师 | lǎoshī]
      en: She isn’t my teacher.

- id: questions
  badge: 吗
  level: A1
  title: { en: Asking questions, zh: 疑问句 }
  explanation:
    en: Add 吗 to a statement for a yes-or-no question. A question word stays where its answer would be, and then there is no 吗. 呢 asks “and what about …?”
    zh: 陈述句末尾加“吗”构成是非问句。疑问词放在答案所在的位置，不再加“吗”。“呢”用于承接上文发问。
  rule:
    en: statement + 吗 · question words stay in place · noun + 呢
    zh: 陈述句 + 吗；疑问词位置不变；名词 + 呢
  examples:
    - { text: '你喝茶[吗]？ | nǐ hē chá ma', en: Do you drink tea? }
    - { text: '你叫[什么]名字？ | nǐ jiào shénme míngzi', en: What is your name? }
    - { text: '我很好，你[呢]？ | wǒ hěn hǎo nǐ ne', en: 'I’m fine, and you?' }
  questions:
    - text: 你是学生___？ | nǐ shì xuésheng ___
      options: [吗 | ma, 什么 | shénme, 谁 | shéi]
      en: Are you a student?
    - text: 他是___？ | tā shì ___
      options: [谁 | shéi, 吗 | ma, 哪儿 | nǎr]
      en: Who is he?
    - text: 你想吃___？ | nǐ xiǎng chī ___
      options: [什么 | shénme, 谁 | shéi, 几 | jǐ]
      en: What would you like to eat?
    - text: 我喝咖啡，你___？ | wǒ hē kāfēi nǐ ___
      options: [呢 | ne, 吗 | ma, 的 | de]
      en: I’m having coffee. And you?
  sentences:
    - { parts: [你 | nǐ, 想 | xiǎng, 去 | qù, 哪儿 | nǎr], en: Where do you want to go? }

- id: you
  badge: 有
  level: A1
  title: { en: 有 and 没有, zh: “有”字句 }
  explanation:
    en: 有 means both “have” and “there is”. Its negative is always 没有, never 不有. To say that something is somewhere, start with the place.
    zh: “有”表示领有或存在，否定形式只能是“没有”。表示存在时，处所放在句首。
  rule:
    en: owner or place + 有 + thing · negative 没有
    zh: 人或处所 + 有 + 事物；否定用“没有”
  examples:
    - { text: '我[有]一个妹妹。 | wǒ yǒu yí ge mèimei', en: I have a younger sister. }
    - { text: '他[没有]时间。 | tā méiyǒu shíjiān', en: He has no time. }
    - { text: '家里[有]人吗？ | jiālǐ yǒu rén ma', en: Is anyone at home? }
  questions:
    - text: 我___有钱。 | wǒ ___ yǒu qián
      options: [没 | méi, 不 | bù, 很 | hěn]
      en: I have no money.
    - text: 学校里___很多学生。 | xuéxiào lǐ ___ hěn duō xuésheng
      options: [有 | yǒu, 在 | zài, 很 | hěn]
      en: There are many students in the school.
    - text: 你有___有哥哥？ | nǐ yǒu ___ yǒu gēge
      options: [没 | méi, 不 | bù, 吗 | ma]
      en: Do you have an older brother?
    - text: 她___两个孩子。 | tā ___ liǎng ge háizi
      options: [有 | yǒu, 是 | shì, 在 | zài]
      en: She has two children.
  sentences:
    - parts: [我家 | wǒ jiā, 有 | yǒu, 四 | sì, 口 | kǒu, 人 | rén]
      en: There are four people in my family.

- id: measure-words
  badge: 个
  level: A1
  title: { en: Measure words, zh: 量词 }
  explanation:
    en: A measure word stands between a number, 这 or 那 and its noun. 个 is the general one. Before a measure word, “two” is 两 and not 二.
    zh: 数词或“这、那”与名词之间要用量词，“个”最常用。量词前的 2 说“两”，不说“二”。
  rule:
    en: number + measure word + noun · 本 books · 杯 drinks · 只 animals
    zh: 数词 + 量词 + 名词：一本书、一杯茶、一只猫
  examples:
    - { text: '我要一[杯]茶。 | wǒ yào yì bēi chá', en: I’d like a cup of tea. }
    - { text: '他有两[个]朋友。 | tā yǒu liǎng ge péngyou', en: He has two friends. }
    - { text: '这[本]书很好。 | zhè běn shū hěn hǎo', en: This book is good. }
  questions:
    - text: 三___书 | sān ___ shū
      options: [本 | běn, 杯 | bēi, 只 | zhī]
      en: three books
    - text: ___个人 | ___ ge rén
      options: [两 | liǎng, 二 | èr, 第 | dì]
      en: two people
    - text: 一___咖啡 | yì ___ kāfēi
      options: [杯 | bēi, 本 | běn, 张 | zhāng]
      en: a cup of coffee
    - text: 那___猫 | nà ___ māo
      options: [只 | zhī, 本 | běn, 杯 | bēi]
      en: that cat
  sentences:
    - parts: [我 | wǒ, 想买 | xiǎng mǎi, 两 | liǎng, 张 | zhāng, 票 | piào]
      en: I’d like to buy two tickets.

- id: de
  badge: 的
  level: A1
  title: { en: Describing with 的, zh: 结构助词“的” }
  explanation:
    en: 'Whatever describes a noun comes before it, joined by 的: an owner, an adjective or a whole clause. The noun can be dropped when it is obvious.'
    zh: 定语放在名词前面，用“的”连接，可以是领有者、形容词或小句。名词不言自明时可以省略。
  rule:
    en: description + 的 + noun
    zh: 定语 + 的 + 名词
  examples:
    - { text: '这是我[的]手机。 | zhè shì wǒ de shǒujī', en: This is my phone. }
    - { text: '我喜欢红色[的]。 | wǒ xǐhuan hóngsè de', en: I like the red one. }
    - text: 妈妈做[的]菜很好吃。 | māma zuò de cài hěn hǎochī
      en: The food that Mum makes is delicious.
  questions:
    - text: 这是谁___书？ | zhè shì shéi ___ shū
      options: [的 | de, 了 | le, 吗 | ma]
      en: Whose book is this?
    - text: 那是___。 | nà shì ___
      options: [老师的车 | lǎoshī de chē, 车的老师 | chē de lǎoshī, 的老师车 | de lǎoshī chē]
      en: That is the teacher’s car.
    - text: 我要大___。 | wǒ yào dà ___
      options: [的 | de, 个 | ge, 是 | shì]
      en: I want the big one.
    - text: ___很漂亮。 | ___ hěn piàoliang
      options: [你买的花 | nǐ mǎi de huā, 花的你买 | huā de nǐ mǎi, 的你买花 | de nǐ mǎi huā]
      en: The flowers that you bought are pretty.
  sentences:
    - parts: [这 | zhè, 是 | shì, 朋友 | péngyou, 的 | de, 电脑 | diànnǎo]
      en: This is my friend’s computer.

- id: time-place
  badge: 在
  level: A1
  title: { en: Time and place come first, zh: 时间和地点状语 }
  explanation:
    en: Say when and where before the verb, with the time first. 在 introduces the place. Straight before a verb, 在 shows that the action is in progress.
    zh: 时间和地点放在动词前面，时间在先。“在”引出地点；直接放在动词前时，表示动作正在进行。
  rule:
    en: subject + time + 在 place + verb
    zh: 主语 + 时间 + 在 + 地点 + 动词
  examples:
    - { text: '我[在家]吃饭。 | wǒ zài jiā chīfàn', en: I eat at home. }
    - text: 他[明天]去北京。 | tā míngtiān qù Běijīng
      en: He is going to Beijing tomorrow.
    - { text: '她[在]看书。 | tā zài kànshū', en: She is reading. }
  questions:
    - text: 我___银行工作。 | wǒ ___ yínháng gōngzuò
      options: [在 | zài, 是 | shì, 有 | yǒu]
      en: I work at a bank.
    - text: 我们___。 | wǒmen ___
      options:
        [
          八点上课 | bā diǎn shàngkè,
          上课在八点钟 | shàngkè zài bā diǎnzhōng,
          上八点课在 | shàng bā diǎn kè zài,
        ]
      en: We have class at eight.
    - text: 他___睡觉。 | tā ___ shuìjiào
      options: [在 | zài, 的 | de, 有 | yǒu]
      en: He is sleeping.
    - text: 我___看书。 | wǒ ___ kànshū
      options:
        [
          晚上在家 | wǎnshang zài jiā,
          在家在晚上 | zài jiā zài wǎnshang,
          家在晚上 | jiā zài wǎnshang,
        ]
      en: I read at home in the evening.
  sentences:
    - parts: [我 | wǒ, 在 | zài, 学校 | xuéxiào, 学习 | xuéxí, 汉语 | Hànyǔ]
      en: I study Chinese at school.

- id: modals
  badge: 会
  level: A2
  title: { en: '想, 会, 能 and 可以', zh: 能愿动词 }
  explanation:
    en: These go before the main verb. 想 is “would like to”, 会 is a learned skill, 能 is being able to in the circumstances, and 可以 is permission.
    zh: 能愿动词放在主要动词前。“想”表示愿望，“会”表示学会的技能，“能”表示条件允许，“可以”表示许可。
  rule:
    en: '想: wish · 会: skill · 能: able to · 可以: allowed to'
    zh: 想：愿望；会：技能；能：条件；可以：许可
  examples:
    - { text: '我[想]喝水。 | wǒ xiǎng hē shuǐ', en: I’d like some water. }
    - { text: '她[会]说汉语。 | tā huì shuō Hànyǔ', en: She can speak Chinese. }
    - { text: '我[可以]进来吗？ | wǒ kěyǐ jìnlái ma', en: May I come in? }
  questions:
    - text: 他___游泳。 | tā ___ yóuyǒng
      options: [会 | huì, 想 | xiǎng, 在 | zài]
      en: He knows how to swim.
    - text: 我病了，今天不___上班。 | wǒ bìng le jīntiān bù ___ shàngbān
      options: [能 | néng, 是 | shì, 有 | yǒu]
      en: I’m ill and can’t go to work today.
    - text: 这里___拍照吗？ | zhèlǐ ___ pāizhào ma
      options: [可以 | kěyǐ, 会 | huì, 想 | xiǎng]
      en: Is it allowed to take photos here?
    - text: 我___去中国。 | wǒ ___ qù Zhōngguó
      options: [想 | xiǎng, 会 | huì, 能 | néng]
      en: I would like to go to China.
  sentences:
    - parts: [你 | nǐ, 会 | huì, 做 | zuò, 中国菜 | Zhōngguó cài, 吗 | ma]
      en: Can you cook Chinese food?

- id: le-guo
  badge: 了
  level: A2
  title: { en: 了 and 过, zh: 动态助词“了”和“过” }
  explanation:
    en: 了 after a verb shows that the action is complete. 过 shows that you have had the experience. Both are negated with 没, and 了 is then dropped.
    zh: 动词后的“了”表示动作完成，“过”表示曾有某种经历。否定都用“没”，此时不再用“了”。
  rule:
    en: 'verb 了: done · verb 过: ever done · negative 没, without 了'
    zh: 动词 + 了：完成；动词 + 过：经历；否定用“没”，去掉“了”
  examples:
    - { text: '我买[了]三本书。 | wǒ mǎile sān běn shū', en: I bought three books. }
    - { text: '你去[过]上海吗？ | nǐ qùguo Shànghǎi ma', en: Have you ever been to Shanghai? }
    - { text: '他[没]来。 | tā méi lái', en: He didn’t come. }
  questions:
    - text: 我昨天喝___两杯咖啡。 | wǒ zuótiān hē ___ liǎng bēi kāfēi
      options: [了 | le, 在 | zài, 吗 | ma]
      en: I drank two cups of coffee yesterday.
    - text: 我没吃___北京烤鸭。 | wǒ méi chī ___ Běijīng kǎoyā
      options: [过 | guo, 了 | le, 的 | de]
      en: I have never had Peking duck.
    - text: 她昨天___去学校。 | tā zuótiān ___ qù xuéxiào
      options: [没 | méi, 别 | bié, 了 | le]
      en: She didn’t go to school yesterday.
    - text: 我___。 | wǒ ___
      options: [没吃饭 | méi chīfàn, 没吃了饭 | méi chīle fàn, 不吃过饭 | bù chīguo fàn]
      en: I haven’t eaten.
  sentences:
    - parts: [你 | nǐ, 看 | kàn, 过 | guo, 这个电影 | zhège diànyǐng, 吗 | ma]
      en: Have you ever seen this film?

- id: bi
  badge: 比
  level: A2
  title: { en: Comparing with 比, zh: “比”字句 }
  explanation:
    en: Put 比 between the two things and the adjective last, without 很. Any amount follows the adjective. For “not as … as”, use 没有.
    zh: “比”放在两个比较对象之间，形容词前不能加“很”，差量放在形容词后。否定用“没有”。
  rule:
    en: A 比 B + adjective (+ amount) · A 没有 B + adjective · A 跟 B 一样
    zh: A 比 B + 形容词（+ 差量）；A 没有 B + 形容词；A 跟 B 一样
  examples:
    - { text: '他[比]我高。 | tā bǐ wǒ gāo', en: He is taller than me. }
    - text: 今天[没有]昨天冷。 | jīntiān méiyǒu zuótiān lěng
      en: Today isn’t as cold as yesterday.
    - { text: '我跟你[一样]大。 | wǒ gēn nǐ yíyàng dà', en: I am the same age as you. }
  questions:
    - text: 飞机___火车快。 | fēijī ___ huǒchē kuài
      options: [比 | bǐ, 很 | hěn, 跟 | gēn]
      en: Planes are faster than trains.
    - text: 姐姐比我___。 | jiějie bǐ wǒ ___
      options: [大两岁 | dà liǎng suì, 两岁大 | liǎng suì dà, 很大 | hěn dà]
      en: My sister is two years older than me.
    - text: 我___他忙。 | wǒ ___ tā máng
      options: [没有 | méiyǒu, 不是 | bú shì, 一样 | yíyàng]
      en: I’m not as busy as he is.
    - text: 这个跟那个___贵。 | zhège gēn nàge ___ guì
      options: [一样 | yíyàng, 比 | bǐ, 更 | gèng]
      en: This is as expensive as that.
  sentences:
    - parts: [茶 | chá, 比 | bǐ, 咖啡 | kāfēi, 便宜 | piányi]
      en: Tea is cheaper than coffee.
