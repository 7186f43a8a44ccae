# Model-written. docs/lessons.md describes the fields. The first option is the correct one.

- id: long-vowels
  badge: ああ
  title: { en: Long vowels, zh: 长音 }
  explanation:
    en: Every kana lasts one beat. A vowel kana that repeats the vowel before it makes one sound of two beats, and a different word.
    zh: 每个假名占一拍。元音假名与前一个元音相同时，合成一个两拍的长音，意思也随之改变。
  rule:
    en: A long vowel counts as two beats.
    zh: 长音算两拍。
  examples:
    - { text: 'おば[あ]さん | obaasan', en: grandmother, zh: 奶奶 }
    - { text: おばさん | obasan, en: aunt, zh: 阿姨 }
    - { text: 'おじ[い]さん | ojiisan', en: grandfather, zh: 爷爷 }
    - { text: 'ゆ[う]き | yuuki', en: courage, zh: 勇气 }
  questions:
    - { task: beats, text: おかあさん, options: ['5', '4', '3'] }
    - { task: beats, text: くうき, options: ['3', '2', '4'] }
    - { task: spelling, text: oniisan, options: [おにいさん, おにさん, おにっさん] }
  contrasts:
    - [おばさん, おばあさん]
    - [おじさん, おじいさん]
    - [ゆき, ゆうき]

- id: ou-ei
  badge: おう
  title: { en: 'おう, えい and ー', zh: おう、えい 与 ー }
  explanation:
    en: A long o is usually spelled with う, and a long e with い. In katakana, the bar ー lengthens any vowel.
    zh: o 的长音通常写作 う，e 的长音通常写作 い。片假名的长音一律用 ー 表示。
  rule:
    en: おう = long o · えい = long e · ー adds one beat
    zh: おう 是 o 的长音；えい 是 e 的长音；ー 多占一拍
  examples:
    - { text: 'おと[う]さん | otousan', en: father, zh: 爸爸 }
    - { text: 'せんせ[い] | sensei', en: teacher, zh: 老师 }
    - { text: 'コ[ー]ヒ[ー] | koohii', en: coffee, zh: 咖啡 }
    - { text: 'ケ[ー]キ | keeki', en: cake, zh: 蛋糕 }
  questions:
    - { task: beats, text: コーヒー, options: ['4', '2', '3'] }
    - { task: beats, text: ひこうき, options: ['4', '3', '5'] }
    - { task: spelling, text: biiru, options: [ビール, ビル, ビッル] }
  contrasts:
    - [ビル, ビール]
    - [とる, とおる]
    - [せかい, せいかい]

- id: double-consonants
  badge: っ
  title: { en: Doubled consonants, zh: 促音 }
  explanation:
    en: A small っ isn’t read “tsu”. Get ready for the next consonant and hold it for one beat. Romaji doubles that consonant.
    zh: 小写的 っ 不读 tsu，而是摆好下一个辅音的口形，停顿一拍。罗马字中把该辅音双写。
  rule:
    en: Small っ is one beat that doubles the next consonant.
    zh: 小写的 っ 占一拍，双写后面的辅音。
  examples:
    - { text: 'き[っ]て | kitte', en: stamp, zh: 邮票 }
    - { text: 'ざ[っ]し | zasshi', en: magazine, zh: 杂志 }
    - { text: 'が[っ]こう | gakkou', en: school, zh: 学校 }
    - { text: 'カ[ッ]プ | kappu', en: cup, zh: 杯子 }
  questions:
    - { task: beats, text: きって, options: ['3', '2', '4'] }
    - { task: reading, text: ざっし, options: [zasshi, zatsushi, zashi] }
    - { task: spelling, text: kippu, options: [きっぷ, きぷ, きつぷ] }
  contrasts:
    - [きて, きって]
    - [おと, おっと]
    - [さか, さっか]

- id: combined-kana
  badge: きゃ
  title: { en: Combined kana, zh: 拗音 }
  explanation:
    en: A small ゃ, ゅ or ょ joins the kana before it to make one beat. At full size they are beats of their own.
    zh: 小写的 ゃ、ゅ、ょ 与前一个假名合成一拍；正常大小时则各占一拍。
  rule:
    en: き + small ゃ = kya, in one beat
    zh: き + 小写 ゃ = kya，只占一拍
  examples:
    - { text: 'お[ちゃ] | ocha', en: tea, zh: 茶 }
    - { text: '[しゅ]み | shumi', en: hobby, zh: 爱好 }
    - { text: '[きょ]う | kyou', en: today, zh: 今天 }
    - { text: '[ひゃ]く | hyaku', en: hundred, zh: 一百 }
  questions:
    - { task: reading, text: きゃく, options: [kyaku, kiyaku, kaku] }
    - { task: beats, text: しゃしん, options: ['3', '4', '2'] }
    - { task: spelling, text: ryokou, options: [りょこう, りよこう, ろこう] }
  contrasts:
    - [びょういん, びよういん]
    - [じゅう, じゆう]

- id: moraic-n
  badge: ん
  title: { en: The beat of ん, zh: 拨音 }
  explanation:
    en: ん takes a whole beat. It sounds like m before b, p and m, like ng before k and g, and like n before t, d and n.
    zh: ん 单独占一拍。在 b、p、m 前读 m，在 k、g 前读 ng，在 t、d、n 前读 n。
  rule:
    en: ん is one beat and adapts to the next sound.
    zh: ん 占一拍，读音随后面的音变化。
  examples:
    - { text: 'さ[ん]ぽ | sanpo', en: a walk, zh: 散步 }
    - { text: 'り[ん]ご | ringo', en: apple, zh: 苹果 }
    - { text: 'み[ん]な | minna', en: everyone, zh: 大家 }
    - { text: 'ほ[ん] | hon', en: book, zh: 书 }
  questions:
    - { task: beats, text: こんにちは, options: ['5', '4', '3'] }
    - { task: beats, text: しんぶん, options: ['4', '2', '3'] }
    - { task: spelling, text: onna, options: [おんな, おな, おっな] }
  contrasts:
    - [きねん, きんえん]
    - [たに, たんい]

- id: devoicing
  badge: です
  title: { en: Whispered vowels, zh: 元音清化 }
  explanation:
    en: The vowels i and u are whispered between voiceless sounds (k, s, t, h, p), and at the end of です and ます. The beat stays, even when the vowel seems to vanish.
    zh: i 和 u 夹在清辅音（k、s、t、h、p）之间，或位于 です、ます 末尾时，声带不振动。元音虽然听不见，那一拍仍然保留。
  rule:
    en: i and u are whispered between voiceless sounds.
    zh: i 和 u 在清辅音之间清化。
  examples:
    - { text: '[す]き | suki', en: to like, zh: 喜欢 }
    - { text: '[ひ]と | hito', en: person, zh: 人 }
    - { text: 'あ[し]た | ashita', en: tomorrow, zh: 明天 }
    - { text: '[つ]くえ | tsukue', en: desk, zh: 桌子 }
  questions:
    - { task: whispered, text: くさ, options: [く, さ] }
    - { task: whispered, text: ちかい, options: [ち, か, い] }
    - { task: whispered, text: ふたり, options: [ふ, た, り] }
    - { task: beats, text: あした, options: ['3', '2', '4'] }
  contrasts:
    - [すき, つき]

- id: loanword-kana
  badge: ファ
  title: { en: Sounds for loanwords, zh: 外来语的特殊音 }
  explanation:
    en: Katakana adds small vowels to write foreign sounds. The small vowel replaces the vowel of the kana before it, in one beat.
    zh: 片假名用小写的元音来表示外来音。小写元音取代前一个假名的元音，合为一拍。
  rule:
    en: フ + small ァ = fa · テ + small ィ = ti
    zh: フ + 小写 ァ = fa；テ + 小写 ィ = ti
  examples:
    - { text: 'ソ[ファ] | sofa', en: sofa, zh: 沙发 }
    - { text: 'パー[ティ]ー | paatii', en: party, zh: 聚会 }
    - { text: 'カ[フェ] | kafe', en: café, zh: 咖啡馆 }
    - { text: '[シェ]フ | shefu', en: chef, zh: 厨师 }
  questions:
    - { task: reading, text: フォーク, options: [fooku, fuooku, hooku] }
    - { task: beats, text: カフェ, options: ['2', '3', '4'] }
    - { task: spelling, text: chekku, options: [チェック, チエック, テック] }
  contrasts:
    - [ファン, ふあん]
    - [ホーム, フォーム]
