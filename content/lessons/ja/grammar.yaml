# Model-written. docs/lessons.md describes the fields. The first option is the correct one.

- id: desu
  badge: です
  level: A1
  title: { en: Saying what something is, zh: 判断句：は……です }
  explanation:
    en: The particle は, said “wa”, marks the topic, and です ends the sentence politely. The negative is じゃありません. Add か to ask a question, and use も in place of は for “too”.
    zh: 助词 は（读作 wa）提示主题，です 是礼貌的句尾。否定用 じゃありません，句末加 か 表示疑问，把 は 换成 も 表示“也”。
  rule:
    en: A は B です · negative じゃありません · question か · “too” も
    zh: A は B です；否定 じゃありません；疑问 か；“也” も
  examples:
    - { text: 'わたし[は] がくせい[です]。', en: I am a student., zh: 我是学生。 }
    - { text: 'これは みず[じゃありません]。', en: This isn’t water., zh: 这不是水。 }
    - { text: 'せんせいです[か]。', en: Are you a teacher?, zh: 您是老师吗？ }
  questions:
    - text: わたし___ たなかです。
      options: [は, を, に]
      en: I am Tanaka.
      zh: 我是田中。
    - text: これは ほんです___。
      options: [か, は, の]
      en: Is this a book?
      zh: 这是书吗？
    - text: あには いしゃ___。
      options: [じゃありません, です, ですか]
      en: My brother isn’t a doctor.
      zh: 我哥哥不是医生。
    - text: わたし___ がくせいです。
      options: [も, を, か]
      en: I am a student too.
      zh: 我也是学生。
  sentences:
    - { parts: [これ, は, おちゃ, です, か], en: Is this tea?, zh: 这是茶吗？ }

- id: kore-no
  badge: これ
  level: A1
  title: { en: 'This, that and whose', zh: 指示词与 の }
  explanation:
    en: これ is near you, それ is near the listener, and あれ is far from both. Before a noun they become この, その and あの. The particle の links an owner to a thing.
    zh: これ 指靠近自己的，それ 指靠近对方的，あれ 指离双方都远的。接名词时变为 この、その、あの。助词 の 相当于“的”。
  rule:
    en: これ, それ, あれ stand alone · この, その, あの + noun · owner の thing
    zh: これ、それ、あれ 单独使用；この、その、あの 接名词；の 表示所属
  examples:
    - { text: '[これ]は かさです。', en: This is an umbrella., zh: 这是伞。 }
    - { text: '[あの] ひとは だれですか。', en: Who is that person?, zh: 那个人是谁？ }
    - { text: 'わたし[の] かばんです。', en: It’s my bag., zh: 是我的包。 }
  questions:
    - text: ___ ほんは たかいです。
      options: [この, これ, ここ]
      en: This book is expensive.
      zh: 这本书很贵。
    - text: ___は なんですか。
      options: [あれ, あの, この]
      en: What is that over there?
      zh: 那边那个是什么？
    - text: ともだち___ くるまです。
      options: [の, を, に]
      en: It’s my friend’s car.
      zh: 是朋友的车。
    - text: トイレは ___ですか。
      options: [どこ, どの, だれ]
      en: Where is the toilet?
      zh: 洗手间在哪里？
  sentences:
    - parts: [それは, だれ, の, かさ, ですか]
      en: Whose umbrella is that?
      zh: 那是谁的伞？

- id: masu
  badge: ます
  level: A1
  title: { en: Polite verbs and を, zh: ます 形与 を }
  explanation:
    en: The verb comes last. ます covers both the present and the future, and ません is its negative. The object takes を, said “o”.
    zh: 动词放在句末。ます 表示现在或将来，否定用 ません。宾语后面加 を（读作 o）。
  rule:
    en: object を + verb ます · negative ません · “let’s” ましょう
    zh: 宾语 を + 动词 ます；否定 ません；“……吧” ましょう
  examples:
    - { text: 'パン[を] たべ[ます]。', en: I eat bread., zh: 我吃面包。 }
    - { text: 'おさけを のみ[ません]。', en: I don’t drink alcohol., zh: 我不喝酒。 }
    - { text: 'えいがを み[ましょう]。', en: Let’s watch a film., zh: 我们看电影吧。 }
  questions:
    - text: ほん___ よみます。
      options: [を, の, へ]
      en: I read a book.
      zh: 我看书。
    - text: にくを たべ___。
      options: [ません, ます, です]
      en: I don’t eat meat.
      zh: 我不吃肉。
    - text: コーヒーを ___。
      options: [のみます, よみます, みます]
      en: I drink coffee.
      zh: 我喝咖啡。
    - text: いっしょに いき___。
      options: [ましょう, ません, ました]
      en: Let’s go together.
      zh: 一起去吧。
  sentences:
    - { parts: [なに, を, かいます, か], en: What will you buy?, zh: 你要买什么？ }

- id: places
  badge: に
  level: A1
  title: { en: 'Places and times: に, で and へ', zh: 地点与时间：に、で、へ }
  explanation:
    en: に marks a point in time or a destination. へ, said “e”, marks a direction. で marks where an action happens, or the means that you use.
    zh: に 表示时间点或目的地，へ（读作 e）表示方向，で 表示动作发生的场所或使用的手段。
  rule:
    en: 'に: time or destination · へ: direction · で: place of action or means'
    zh: に：时间、目的地；へ：方向；で：动作场所、手段
  examples:
    - { text: 'しちじ[に] おきます。', en: I get up at seven., zh: 我七点起床。 }
    - { text: 'がっこう[へ] いきます。', en: I go to school., zh: 我去学校。 }
    - { text: 'うち[で] たべます。', en: I eat at home., zh: 我在家吃。 }
  questions:
    - text: としょかん___ べんきょうします。
      options: [で, に, へ]
      en: I study at the library.
      zh: 我在图书馆学习。
    - text: じゅうじ___ ねます。
      options: [に, で, を]
      en: I go to bed at ten.
      zh: 我十点睡觉。
    - text: バス___ いきます。
      options: [で, に, を]
      en: I go by bus.
      zh: 我坐公交车去。
    - text: うち___ かえります。
      options: [へ, で, を]
      en: I’m going home.
      zh: 我回家。
  sentences:
    - parts: [なんじ, に, おきます, か]
      en: What time do you get up?
      zh: 你几点起床？

- id: aru-iru
  badge: いる
  level: A1
  title: { en: 'There is: あります and います', zh: 存在句：あります 与 います }
  explanation:
    en: Use います for people and animals, and あります for things and plants. The place takes に, and what is there takes が.
    zh: 人和动物用 います，物品和植物用 あります。地点后面加 に，存在的事物后面加 が。
  rule:
    en: place に + thing が あります · person or animal が います
    zh: 地点 に + 物 が あります；人或动物 が います
  examples:
    - { text: 'ねこが [います]。', en: There is a cat., zh: 有一只猫。 }
    - text: へやに つくえが [あります]。
      en: There is a desk in the room.
      zh: 房间里有桌子。
    - { text: 'じかんが [ありません]。', en: I have no time., zh: 没有时间。 }
  questions:
    - text: こうえんに こどもが ___。
      options: [います, あります, です]
      en: There are children in the park.
      zh: 公园里有孩子。
    - text: あそこに ぎんこうが ___。
      options: [あります, います, します]
      en: There is a bank over there.
      zh: 那边有银行。
    - text: にわ___ いぬが います。
      options: [に, で, を]
      en: There is a dog in the garden.
      zh: 院子里有狗。
    - text: きょうだいが ___。
      options: [いません, ありです, います]
      en: I have no brothers or sisters.
      zh: 我没有兄弟姐妹。
  sentences:
    - parts: [えきは, どこ, に, あります, か]
      en: Where is the station?
      zh: 车站在哪里？

- id: adjectives
  badge: い・な
  level: A2
  title: { en: い and な adjectives, zh: い 形容词与 な 形容词 }
  explanation:
    en: An い adjective goes straight before a noun and changes い to くない in the negative. A な adjective needs な before a noun and is negated like a noun. きれい is a な adjective.
    zh: い 形容词直接修饰名词，否定时把 い 变成 くない。な 形容词修饰名词时要加 な，否定形式与名词相同。きれい 是 な 形容词。
  rule:
    en: たかい → たかくない · いい → よくない · しずか + な + noun
    zh: たかい → たかくない；いい → よくない；しずか + な + 名词
  examples:
    - { text: 'おいし[い] りんごです。', en: It’s a tasty apple., zh: 是好吃的苹果。 }
    - { text: 'しずか[な] まちです。', en: It’s a quiet town., zh: 是安静的小镇。 }
    - { text: 'さむ[くない]です。', en: It isn’t cold., zh: 不冷。 }
  questions:
    - text: ゆうめい___ ひとです。
      options: [な, い, の]
      en: He is a famous person.
      zh: 他是名人。
    - text: この かばんは ___です。
      options: [たかくない, たかいない, たかじゃない]
      en: This bag isn’t expensive.
      zh: 这个包不贵。
    - text: ___ はなですね。
      options: [きれいな, きれい, きれく]
      en: What a pretty flower.
      zh: 真是漂亮的花。
    - text: てんきが ___です。
      options: [よくない, いくない, いいない]
      en: The weather isn’t good.
      zh: 天气不好。
  sentences:
    - parts: [ここは, にぎやか, な, まち, です]
      en: This is a lively town.
      zh: 这里是热闹的城市。

- id: past
  badge: ました
  level: A2
  title: { en: Talking about the past, zh: 过去式 }
  explanation:
    en: Change ます to ました and ません to ませんでした. After a noun, です becomes でした. An い adjective changes い to かった and keeps です.
    zh: ます 变为 ました，ません 变为 ませんでした。名词后的 です 变为 でした。い 形容词把 い 变成 かった，再加 です。
  rule:
    en: ました · ませんでした · noun でした · adjective かったです
    zh: ました；ませんでした；名词 でした；形容词 かったです
  examples:
    - text: きのう えいがを み[ました]。
      en: I saw a film yesterday.
      zh: 昨天看了电影。
    - { text: 'あめ[でした]。', en: It was rainy., zh: 那天下雨了。 }
    - { text: 'たのし[かった]です。', en: It was fun., zh: 很开心。 }
  questions:
    - text: せんしゅう きょうとへ いき___。
      options: [ました, ます, でした]
      en: I went to Kyoto last week.
      zh: 上周去了京都。
    - text: けさは なにも たべ___。
      options: [ませんでした, ました, でした]
      en: I ate nothing this morning.
      zh: 今天早上什么也没吃。
    - text: きのうは やすみ___。
      options: [でした, ました, かった]
      en: Yesterday was a day off.
      zh: 昨天休息。
    - text: りょうりは ___。
      options: [おいしかったです, おいしいでした, おいしました]
      en: The food was delicious.
      zh: 菜很好吃。
  sentences:
    - { parts: [なに, を, かいました, か], en: What did you buy?, zh: 你买了什么？ }

- id: te-form
  badge: て
  level: A2
  title: { en: The て form, zh: て 形 }
  explanation:
    en: 'The て form joins a verb to what follows: ください for a request, います for an action in progress, and もいいですか to ask permission.'
    zh: て 形用来连接后面的成分：接 ください 表示请求，接 います 表示正在进行，接 もいいですか 表示请求许可。
  rule:
    en: たべる → たべて · まつ → まって · のむ → のんで · かく → かいて
    zh: たべる → たべて；まつ → まって；のむ → のんで；かく → かいて
  examples:
    - { text: 'ちょっと [まって] ください。', en: Please wait a moment., zh: 请稍等。 }
    - { text: 'ほんを [よんで] います。', en: I am reading a book., zh: 我正在看书。 }
    - { text: '[たべて]も いいですか。', en: May I eat it?, zh: 可以吃吗？ }
  questions:
    - text: なまえを ___ ください。
      options: [かいて, かきて, かって]
      en: Please write your name.
      zh: 请写名字。
    - text: おちゃを ___ います。
      options: [のんで, のみて, のって]
      en: I am drinking tea.
      zh: 我正在喝茶。
    - text: これを ___ ください。
      options: [みて, みって, みます]
      en: Please look at this.
      zh: 请看这个。
    - text: しゃしんを ___も いいですか。
      options: [とって, とりて, とんで]
      en: May I take a photo?
      zh: 可以拍照吗？
  sentences:
    - { parts: [まど, を, あけて, ください], en: Please open the window., zh: 请开窗。 }

- id: wants
  badge: たい
  level: A2
  title: { en: Likes and wishes, zh: 喜好与愿望 }
  explanation:
    en: What you like or want takes が, with すき or ほしい. To say what you want to do, replace ます with たい, which then behaves like an い adjective.
    zh: 喜欢或想要的对象用 が，后接 すき 或 ほしい。表示想做某事时，把 ます 换成 たい，变化与 い 形容词相同。
  rule:
    en: noun が すき or ほしい · verb stem + たい · negative たくない
    zh: 名词 が すき / ほしい；动词词干 + たい；否定 たくない
  examples:
    - { text: 'おんがくが [すき]です。', en: I like music., zh: 我喜欢音乐。 }
    - { text: 'くるまが [ほしい]です。', en: I want a car., zh: 我想要一辆车。 }
    - { text: 'すしを たべ[たい]です。', en: I want to eat sushi., zh: 我想吃寿司。 }
  questions:
    - text: ねこ___ すきです。
      options: [が, に, で]
      en: I like cats.
      zh: 我喜欢猫。
    - text: にほんへ ___です。
      options: [いきたい, いくたい, いってたい]
      en: I want to go to Japan.
      zh: 我想去日本。
    - text: あたらしい くつが ___です。
      options: [ほしい, たい, すきな]
      en: I want new shoes.
      zh: 我想要新鞋。
    - text: きょうは はたらき___です。
      options: [たくない, たいない, ほしくない]
      en: I don’t want to work today.
      zh: 今天不想工作。
  sentences:
    - parts: [なに, が, のみたい, です, か]
      en: What would you like to drink?
      zh: 你想喝什么？
