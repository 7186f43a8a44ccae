# Model-written. docs/lessons.md describes the fields. The first option is the correct one.

- id: hiragana-a
  badge: あ
  title: { en: Hiragana あ to お, zh: 平假名 あ 到 お }
  explanation:
    en: Hiragana writes Japanese words and endings. Each kana is one beat. These five vowels end almost every other kana.
    zh: 平假名用来书写日语固有词和词尾，每个假名占一拍。几乎所有假名都以这五个元音之一结尾。
  rule:
    en: あ has a cross and a loop; お has a dot.
    zh: あ 中间交叉；お 右上有一点。
  examples:
    - { text: あ | a }
    - { text: い | i }
    - { text: う | u }
    - { text: え | e }
    - { text: お | o }
  speaking: [あおい | aoi, いえ | ie]

- id: hiragana-ka-sa
  badge: か
  title: { en: Hiragana か to そ, zh: 平假名 か 到 そ }
  explanation:
    en: 'Add k or s to the five vowels. One is irregular: し is “shi”, not “si”.'
    zh: 在五个元音前加上 k 或 s。注意 し 读 shi，不读 si。
  rule:
    en: き has two bars, and さ has one.
    zh: き 有两横，さ 只有一横。
  examples:
    - { text: か | ka }
    - { text: き | ki }
    - { text: く | ku }
    - { text: け | ke }
    - { text: こ | ko }
    - { text: さ | sa }
    - { text: し | shi }
    - { text: す | su }
    - { text: せ | se }
    - { text: そ | so }
  speaking: [かさ | kasa, すし | sushi]

- id: hiragana-ta-na
  badge: た
  title: { en: Hiragana た to の, zh: 平假名 た 到 の }
  explanation:
    en: 'The t row has two irregular sounds: ち is “chi” and つ is “tsu”.'
    zh: た 行有两个特殊读音：ち 读 chi，つ 读 tsu。
  rule:
    en: ち chi · つ tsu · ぬ and ね both end in a loop
    zh: ち 读 chi；つ 读 tsu；ぬ 和 ね 都以小圈收笔
  examples:
    - { text: た | ta }
    - { text: ち | chi }
    - { text: つ | tsu }
    - { text: て | te }
    - { text: と | to }
    - { text: な | na }
    - { text: に | ni }
    - { text: ぬ | nu }
    - { text: ね | ne }
    - { text: の | no }
  speaking: [ねこ | neko, なつ | natsu]

- id: hiragana-ha-ma
  badge: は
  title: { en: Hiragana は to も, zh: 平假名 は 到 も }
  explanation:
    en: ふ is blown softly between the lips. As particles, は is said “wa” and へ is said “e”.
    zh: ふ 是从双唇间轻轻吹出的音。作助词时，は 读 wa，へ 读 e。
  rule:
    en: ほ has one more bar than は.
    zh: ほ 比 は 多一横。
  examples:
    - { text: は | ha, speech: ハ }
    - { text: ひ | hi }
    - { text: ふ | fu }
    - { text: へ | he, speech: ヘ }
    - { text: ほ | ho }
    - { text: ま | ma }
    - { text: み | mi }
    - { text: む | mu }
    - { text: め | me }
    - { text: も | mo }
  speaking: [はな | hana, ふね | fune]

- id: hiragana-ya-wa
  badge: や
  title: { en: Hiragana や to ん, zh: 平假名 や 到 ん }
  explanation:
    en: The r row is a quick tap of the tongue. を is said “o” and is only a particle. ん is a beat of its own.
    zh: ら 行用舌尖轻弹。を 读 o，只作助词。ん 单独占一拍。
  rule:
    en: る ends in a loop, and ろ doesn’t.
    zh: る 以小圈收笔，ろ 没有。
  examples:
    - { text: や | ya }
    - { text: ゆ | yu }
    - { text: よ | yo }
    - { text: ら | ra }
    - { text: り | ri }
    - { text: る | ru }
    - { text: れ | re }
    - { text: ろ | ro }
    - { text: わ | wa }
    - { text: を | wo }
    - { text: ん | n }
  speaking: [やま | yama, よる | yoru]

- id: hiragana-ga-za
  badge: が
  title: { en: Hiragana が to ぞ, zh: 平假名 が 到 ぞ }
  explanation:
    en: 'Two small strokes switch on the voice: k becomes g, and s becomes z. じ is “ji”.'
    zh: 右上角加两点变成浊音：k 变 g，s 变 z。じ 读 ji。
  rule:
    en: か ka → が ga · さ sa → ざ za
    zh: か ka → が ga；さ sa → ざ za
  examples:
    - { text: が | ga }
    - { text: ぎ | gi }
    - { text: ぐ | gu }
    - { text: げ | ge }
    - { text: ご | go }
    - { text: ざ | za }
    - { text: じ | ji }
    - { text: ず | zu }
    - { text: ぜ | ze }
    - { text: ぞ | zo }
  speaking: [かぎ | kagi, かぜ | kaze]

- id: hiragana-da-pa
  badge: だ
  title: { en: Hiragana だ to ぽ, zh: 平假名 だ 到 ぽ }
  explanation:
    en: Two strokes turn t into d and h into b, and a small circle turns h into p. The rare ぢ and づ sound like じ and ず.
    zh: 加两点后 t 变 d，h 变 b；加小圆圈后 h 变 p。ぢ、づ 很少用，读音与 じ、ず 相同。
  rule:
    en: は ha → ば ba → ぱ pa
    zh: は ha → ば ba → ぱ pa
  examples:
    - { text: だ | da }
    - { text: で | de }
    - { text: ど | do }
    - { text: ば | ba }
    - { text: び | bi }
    - { text: ぶ | bu }
    - { text: べ | be }
    - { text: ぼ | bo }
    - { text: ぱ | pa }
    - { text: ぴ | pi }
    - { text: ぷ | pu }
    - { text: ぺ | pe }
    - { text: ぽ | po }
  speaking: [ぶた | buta, さんぽ | sanpo]

- id: katakana-a
  badge: ア
  title: { en: Katakana ア to オ, zh: 片假名 ア 到 オ }
  explanation:
    en: Katakana has the same sounds as hiragana, in angular shapes. It writes loanwords and foreign names.
    zh: 片假名与平假名读音相同，字形方正，用来书写外来语和外国人名。
  rule:
    en: ア a · イ i · ウ u · エ e · オ o
    zh: ア a；イ i；ウ u；エ e；オ o
  examples:
    - { text: ア | a }
    - { text: イ | i }
    - { text: ウ | u }
    - { text: エ | e }
    - { text: オ | o }
  speaking: [エア | ea]

- id: katakana-ka-sa
  badge: カ
  title: { en: Katakana カ to ソ, zh: 片假名 カ 到 ソ }
  explanation:
    en: カ and キ look like their hiragana. The strokes of シ sweep upward, and those of ソ sweep down.
    zh: カ、キ 与平假名很像。シ 的笔画由下往上提，ソ 的笔画由上往下撇。
  rule:
    en: ク has two strokes, and ケ has three.
    zh: ク 两画，ケ 三画。
  examples:
    - { text: カ | ka }
    - { text: キ | ki }
    - { text: ク | ku }
    - { text: ケ | ke }
    - { text: コ | ko }
    - { text: サ | sa }
    - { text: シ | shi }
    - { text: ス | su }
    - { text: セ | se }
    - { text: ソ | so }
  speaking: [アイス | aisu, ケーキ | keeki]

- id: katakana-ta-na
  badge: タ
  title: { en: Katakana タ to ノ, zh: 片假名 タ 到 ノ }
  explanation:
    en: The strokes of ツ fall from the top, unlike those of シ. タ is ク with one more stroke.
    zh: ツ 的笔画由上往下，与 シ 不同。タ 比 ク 多一画。
  rule:
    en: ツ tsu sweeps down, and シ shi sweeps up.
    zh: ツ（tsu）往下撇，シ（shi）往上提。
  examples:
    - { text: タ | ta }
    - { text: チ | chi }
    - { text: ツ | tsu }
    - { text: テ | te }
    - { text: ト | to }
    - { text: ナ | na }
    - { text: ニ | ni }
    - { text: ヌ | nu }
    - { text: ネ | ne }
    - { text: ノ | no }
  speaking: [テスト | tesuto, ノート | nooto]

- id: katakana-ha-ma
  badge: ハ
  title: { en: Katakana ハ to モ, zh: 片假名 ハ 到 モ }
  explanation:
    en: ヘ is the same in both scripts. マ points down, while ム sits on its base.
    zh: ヘ 的平假名和片假名几乎相同。注意区分 マ 和 ム。
  rule:
    en: マ ma points down, and ム mu points up.
    zh: マ（ma）尖朝下，ム（mu）尖朝上。
  examples:
    - { text: ハ | ha }
    - { text: ヒ | hi }
    - { text: フ | fu }
    - { text: ヘ | he }
    - { text: ホ | ho }
    - { text: マ | ma }
    - { text: ミ | mi }
    - { text: ム | mu }
    - { text: メ | me }
    - { text: モ | mo }
  speaking: [ハム | hamu, メモ | memo]

- id: katakana-ya-wa
  badge: ヤ
  title: { en: Katakana ヤ to ン, zh: 片假名 ヤ 到 ン }
  explanation:
    en: ン sweeps upward, unlike ソ. ワ is ウ without its top stroke, and ヲ is rare.
    zh: ン 由下往上提，与 ソ 不同。ワ 比 ウ 少一点，ヲ 很少使用。
  rule:
    en: ン n sweeps up, and ソ so sweeps down.
    zh: ン（n）往上提，ソ（so）往下撇。
  examples:
    - { text: ヤ | ya }
    - { text: ユ | yu }
    - { text: ヨ | yo }
    - { text: ラ | ra }
    - { text: リ | ri }
    - { text: ル | ru }
    - { text: レ | re }
    - { text: ロ | ro }
    - { text: ワ | wa }
    - { text: ヲ | wo }
    - { text: ン | n }
  speaking: [カメラ | kamera, レモン | remon]

- id: katakana-ga-za
  badge: ガ
  title: { en: Katakana ガ to ゾ, zh: 片假名 ガ 到 ゾ }
  explanation:
    en: The two small strokes work just as they do in hiragana. ジ is “ji”.
    zh: 浊点的用法与平假名相同。ジ 读 ji。
  rule:
    en: カ ka → ガ ga · サ sa → ザ za
    zh: カ ka → ガ ga；サ sa → ザ za
  examples:
    - { text: ガ | ga }
    - { text: ギ | gi }
    - { text: グ | gu }
    - { text: ゲ | ge }
    - { text: ゴ | go }
    - { text: ザ | za }
    - { text: ジ | ji }
    - { text: ズ | zu }
    - { text: ゼ | ze }
    - { text: ゾ | zo }
  speaking: [ゲーム | geemu, サイズ | saizu]

- id: katakana-da-pa
  badge: ダ
  title: { en: Katakana ダ to ポ, zh: 片假名 ダ 到 ポ }
  explanation:
    en: 'Look closely at the corner: two strokes make b, and a circle makes p. The rare ヂ and ヅ sound like ジ and ズ.'
    zh: 注意右上角：两点是 b，圆圈是 p。ヂ、ヅ 很少用，读音与 ジ、ズ 相同。
  rule:
    en: ハ ha → バ ba → パ pa
    zh: ハ ha → バ ba → パ pa
  examples:
    - { text: ダ | da }
    - { text: デ | de }
    - { text: ド | do }
    - { text: バ | ba }
    - { text: ビ | bi }
    - { text: ブ | bu }
    - { text: ベ | be }
    - { text: ボ | bo }
    - { text: パ | pa }
    - { text: ピ | pi }
    - { text: プ | pu }
    - { text: ペ | pe }
    - { text: ポ | po }
  speaking: [パン | pan, ピアノ | piano]
