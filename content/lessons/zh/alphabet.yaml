# Model-written. docs/lessons.md describes the fields. The first option is the correct one.

- id: b-f
  badge: b
  title: { en: 'Initials b, p, m, f', zh: 声母 b、p、m、f }
  explanation:
    en: A pinyin syllable is an initial, a final and a tone. These four initials use the lips. The difference between b and p is air, not voice.
    zh: 一个音节由声母、韵母和声调组成。这四个声母用嘴唇发音，b 和 p 的区别在于是否送气。
  rule:
    en: p has a puff of air, and b has none.
    zh: p 送气，b 不送气。
  examples:
    - { text: b | 爸 bà, speech: 爸, en: dad }
    - { text: p | 怕 pà, speech: 怕, en: to fear }
    - { text: m | 妈 mā, speech: 妈, en: mum }
    - { text: f | 饭 fàn, speech: 饭, en: meal }
  questions:
    - { task: initial, text: 爸 | bà, options: [b, p, m] }
    - { task: initial, text: 怕 | pà, options: [p, m, f] }
    - { task: initial, text: 妈 | mā, options: [m, f, b] }
    - { task: initial, text: 饭 | fàn, options: [f, b, p] }
  speaking: [爸 | bà, 怕 | pà, 妈 | mā]

- id: d-l
  badge: d
  title: { en: 'Initials d, t, n, l', zh: 声母 d、t、n、l }
  explanation:
    en: The tip of your tongue touches the ridge behind your upper teeth for all four.
    zh: 这四个声母都用舌尖抵住上齿龈发音。
  rule:
    en: t has a puff of air, and d has none.
    zh: t 送气，d 不送气。
  examples:
    - { text: d | 大 dà, speech: 大, en: big }
    - { text: t | 他 tā, speech: 他, en: he }
    - { text: n | 你 nǐ, speech: 你, en: you }
    - { text: l | 来 lái, speech: 来, en: to come }
  questions:
    - { task: initial, text: 大 | dà, options: [d, t, n] }
    - { task: initial, text: 他 | tā, options: [t, n, l] }
    - { task: initial, text: 你 | nǐ, options: [n, l, d] }
    - { task: initial, text: 来 | lái, options: [l, d, t] }
  speaking: [大 | dà, 他 | tā, 你 | nǐ]

- id: g-h
  badge: g
  title: { en: 'Initials g, k, h', zh: 声母 g、k、h }
  explanation:
    en: These come from the back of the tongue. The h is rougher than in English.
    zh: 这三个声母用舌根发音，h 带有摩擦。
  rule:
    en: k has a puff of air, and g has none.
    zh: k 送气，g 不送气。
  examples:
    - { text: g | 高 gāo, speech: 高, en: tall }
    - { text: k | 看 kàn, speech: 看, en: to look }
    - { text: h | 喝 hē, speech: 喝, en: to drink }
  questions:
    - { task: initial, text: 高 | gāo, options: [g, k, h] }
    - { task: initial, text: 看 | kàn, options: [k, h, g] }
    - { task: initial, text: 喝 | hē, options: [h, g, k] }
  speaking: [高 | gāo, 看 | kàn, 喝 | hē]

- id: j-x
  badge: j
  title: { en: 'Initials j, q, x', zh: 声母 j、q、x }
  explanation:
    en: Keep your tongue tip behind your lower teeth and smile. Only i and ü can follow these three.
    zh: 舌尖抵下齿背，用舌面发音。它们只与 i、ü 开头的韵母相拼。
  rule:
    en: j is like “jee”, q like “chee” and x like “shee”.
    zh: j 不送气，q 送气，x 是摩擦音。
  examples:
    - { text: j | 鸡 jī, speech: 鸡, en: chicken }
    - { text: q | 七 qī, speech: 七, en: seven }
    - { text: x | 西 xī, speech: 西, en: west }
  questions:
    - { task: initial, text: 鸡 | jī, options: [j, q, x] }
    - { task: initial, text: 七 | qī, options: [q, x, j] }
    - { task: initial, text: 西 | xī, options: [x, j, q] }
  speaking: [鸡 | jī, 七 | qī, 西 | xī]

- id: zh-r
  badge: zh
  title: { en: 'Initials zh, ch, sh, r', zh: 声母 zh、ch、sh、r }
  explanation:
    en: Curl the tip of your tongue up and back. After these, i only prolongs the consonant.
    zh: 舌尖翘起，靠近硬腭前部。它们后面的 i 不读“衣”。
  rule:
    en: An h in the spelling means a curled tongue.
    zh: zh、ch、sh、r 都是翘舌音。
  examples:
    - { text: zh | 猪 zhū, speech: 猪, en: pig }
    - { text: ch | 茶 chá, speech: 茶, en: tea }
    - { text: sh | 书 shū, speech: 书, en: book }
    - { text: r | 热 rè, speech: 热, en: hot }
  questions:
    - { task: initial, text: 猪 | zhū, options: [zh, ch, sh] }
    - { task: initial, text: 茶 | chá, options: [ch, sh, r] }
    - { task: initial, text: 书 | shū, options: [sh, r, zh] }
    - { task: initial, text: 热 | rè, options: [r, zh, ch] }
  speaking: [猪 | zhū, 茶 | chá, 书 | shū]

- id: z-w
  badge: z
  title: { en: 'Initials z, c, s, y, w', zh: 声母 z、c、s、y、w }
  explanation:
    en: For z, c and s the tongue lies flat behind the teeth. The letters y and w start syllables that begin with i, ü or u.
    zh: z、c、s 是平舌音。以 i、ü、u 开头的音节用 y、w 起头。
  rule:
    en: z is like “kids” and c like “cats”.
    zh: z 不送气，c 送气。
  examples:
    - { text: z | 早 zǎo, speech: 早, en: early }
    - { text: c | 菜 cài, speech: 菜, en: dish }
    - { text: s | 三 sān, speech: 三, en: three }
    - { text: y | 羊 yáng, speech: 羊, en: sheep }
    - { text: w | 我 wǒ, speech: 我, en: I }
  questions:
    - { task: initial, text: 早 | zǎo, options: [z, c, s] }
    - { task: initial, text: 菜 | cài, options: [c, s, y] }
    - { task: initial, text: 三 | sān, options: [s, y, w] }
    - { task: initial, text: 羊 | yáng, options: [y, w, z] }
    - { task: initial, text: 我 | wǒ, options: [w, z, c] }
  speaking: [早 | zǎo, 菜 | cài, 三 | sān]

- id: a-v
  badge: a
  title: { en: 'Finals a, o, e, i, u, ü', zh: 韵母 a、o、e、i、u、ü }
  explanation:
    en: These six simple finals build all the others. For ü, say i and round your lips.
    zh: 这六个单韵母是其他韵母的基础。发 ü 时先发 i，再把嘴唇收圆。
  rule:
    en: After j, q, x and y, ü loses its dots.
    zh: ü 在 j、q、x、y 后省去两点。
  examples:
    - { text: a | 八 bā, speech: 八, en: eight }
    - { text: o | 波 bō, speech: 波, en: wave }
    - { text: e | 饿 è, speech: 饿, en: hungry }
    - { text: i | 米 mǐ, speech: 米, en: rice }
    - { text: u | 五 wǔ, speech: 五, en: five }
    - { text: ü | 女 nǚ, speech: 女, en: woman }
  questions:
    - { task: final, text: 八 | bā, options: [a, o, e] }
    - { task: final, text: 波 | bō, options: [o, e, i] }
    - { task: final, text: 饿 | è, options: [e, i, u] }
    - { task: final, text: 米 | mǐ, options: [i, u, ü] }
    - { task: final, text: 五 | wǔ, options: [u, ü, a] }
    - { task: final, text: 女 | nǚ, options: [ü, a, o] }
  speaking: [八 | bā, 波 | bō, 饿 | è]

- id: ai-er
  badge: ai
  title: { en: 'Finals ai, ei, ao, ou, er', zh: 韵母 ai、ei、ao、ou、er }
  explanation:
    en: Glide from a strong first vowel to a weak second one. The final er stands alone, with a curled tongue.
    zh: 从响亮的前一个元音滑向较轻的后一个元音。er 自成音节，要卷舌。
  rule:
    en: ai “eye” · ei “day” · ao “how” · ou “go”
    zh: ai、ei、ao、ou 都是前响复韵母。
  examples:
    - { text: ai | 爱 ài, speech: 爱, en: love }
    - { text: ei | 黑 hēi, speech: 黑, en: black }
    - { text: ao | 猫 māo, speech: 猫, en: cat }
    - { text: ou | 狗 gǒu, speech: 狗, en: dog }
    - { text: er | 二 èr, speech: 二, en: two }
  questions:
    - { task: final, text: 爱 | ài, options: [ai, ei, ao] }
    - { task: final, text: 黑 | hēi, options: [ei, ao, ou] }
    - { task: final, text: 猫 | māo, options: [ao, ou, er] }
    - { task: final, text: 狗 | gǒu, options: [ou, er, ai] }
    - { task: final, text: 二 | èr, options: [er, ai, ei] }
  speaking: [爱 | ài, 黑 | hēi, 猫 | māo]

- id: an-ong
  badge: an
  title: { en: 'Finals an, en, ang, eng, ong', zh: 韵母 an、en、ang、eng、ong }
  explanation:
    en: For -n, finish with your tongue behind your teeth. For -ng, lift the back of your tongue and make the vowel deeper.
    zh: 前鼻音 -n 用舌尖收音，后鼻音 -ng 用舌根收音。
  rule:
    en: -n is at the front, and -ng at the back.
    zh: -n 是前鼻音，-ng 是后鼻音。
  examples:
    - { text: an | 山 shān, speech: 山, en: mountain }
    - { text: en | 门 mén, speech: 门, en: door }
    - { text: ang | 忙 máng, speech: 忙, en: busy }
    - { text: eng | 冷 lěng, speech: 冷, en: cold }
    - { text: ong | 红 hóng, speech: 红, en: red }
  questions:
    - { task: final, text: 山 | shān, options: [an, en, ang] }
    - { task: final, text: 门 | mén, options: [en, ang, eng] }
    - { task: final, text: 忙 | máng, options: [ang, eng, ong] }
    - { task: final, text: 冷 | lěng, options: [eng, ong, an] }
    - { task: final, text: 红 | hóng, options: [ong, an, en] }
  speaking: [山 | shān, 门 | mén, 忙 | máng]

- id: ia-iu
  badge: ia
  title: { en: 'Finals ia, ie, iao, iu', zh: 韵母 ia、ie、iao、iu }
  explanation:
    en: Start with a quick i and move on to the main vowel, all in one syllable.
    zh: 从短促的 i 滑向主要元音，合成一个音节。
  rule:
    en: iu is said “iou”.
    zh: iu 是 iou 的省写。
  examples:
    - { text: ia | 家 jiā, speech: 家, en: home }
    - { text: ie | 写 xiě, speech: 写, en: to write }
    - { text: iao | 小 xiǎo, speech: 小, en: small }
    - { text: iu | 六 liù, speech: 六, en: six }
  questions:
    - { task: final, text: 家 | jiā, options: [ia, ie, iao] }
    - { task: final, text: 写 | xiě, options: [ie, iao, iu] }
    - { task: final, text: 小 | xiǎo, options: [iao, iu, ia] }
    - { task: final, text: 六 | liù, options: [iu, ia, ie] }
  speaking: [家 | jiā, 写 | xiě, 小 | xiǎo]

- id: ian-iong
  badge: ian
  title: { en: 'Finals ian, in, iang, ing, iong', zh: 韵母 ian、in、iang、ing、iong }
  explanation:
    en: These start with i and end in the nose. In ian, the a sounds like the e of “yes”.
    zh: 这些韵母以 i 开头，以鼻音结尾。ian 中的 a 开口较小。
  rule:
    en: ian is said “yen”.
    zh: ian、in 是前鼻音，其余是后鼻音。
  examples:
    - { text: ian | 天 tiān, speech: 天, en: sky }
    - { text: in | 新 xīn, speech: 新, en: new }
    - { text: iang | 想 xiǎng, speech: 想, en: to think }
    - { text: ing | 听 tīng, speech: 听, en: to listen }
    - { text: iong | 熊 xióng, speech: 熊, en: bear }
  questions:
    - { task: final, text: 天 | tiān, options: [ian, in, iang] }
    - { task: final, text: 新 | xīn, options: [in, iang, ing] }
    - { task: final, text: 想 | xiǎng, options: [iang, ing, iong] }
    - { task: final, text: 听 | tīng, options: [ing, iong, ian] }
    - { task: final, text: 熊 | xióng, options: [iong, ian, in] }
  speaking: [天 | tiān, 新 | xīn, 想 | xiǎng]

- id: ua-ui
  badge: ua
  title: { en: 'Finals ua, uo, uai, ui', zh: 韵母 ua、uo、uai、ui }
  explanation:
    en: Start with round lips and open into the main vowel.
    zh: 从圆唇的 u 滑向主要元音。
  rule:
    en: ui is said “way”.
    zh: ui 是 uei 的省写。
  examples:
    - { text: ua | 花 huā, speech: 花, en: flower }
    - { text: uo | 多 duō, speech: 多, en: many }
    - { text: uai | 快 kuài, speech: 快, en: fast }
    - { text: ui | 水 shuǐ, speech: 水, en: water }
  questions:
    - { task: final, text: 花 | huā, options: [ua, uo, uai] }
    - { task: final, text: 多 | duō, options: [uo, uai, ui] }
    - { task: final, text: 快 | kuài, options: [uai, ui, ua] }
    - { task: final, text: 水 | shuǐ, options: [ui, ua, uo] }
  speaking: [花 | huā, 多 | duō, 快 | kuài]

- id: uan-vn
  badge: uan
  title: { en: 'Finals uan, un, uang, üe, üan, ün', zh: 韵母 uan、un、uang、üe、üan、ün }
  explanation:
    en: Three start with u and three with ü. After j, q, x and y, a written u is always ü.
    zh: 三个以 u 开头，三个以 ü 开头。j、q、x、y 后面的 u 其实都是 ü。
  rule:
    en: yue, yuan and yun all start with ü.
    zh: yue、yuan、yun 都以 ü 开头。
  examples:
    - { text: uan | 船 chuán, speech: 船, en: boat }
    - { text: un | 春 chūn, speech: 春, en: spring }
    - { text: uang | 黄 huáng, speech: 黄, en: yellow }
    - { text: üe | 月 yuè, speech: 月, en: moon }
    - { text: üan | 远 yuǎn, speech: 远, en: far }
    - { text: ün | 云 yún, speech: 云, en: cloud }
  questions:
    - { task: final, text: 船 | chuán, options: [uan, un, uang] }
    - { task: final, text: 春 | chūn, options: [un, uang, üe] }
    - { task: final, text: 黄 | huáng, options: [uang, üe, üan] }
    - { task: final, text: 月 | yuè, options: [üe, üan, ün] }
    - { task: final, text: 远 | yuǎn, options: [üan, ün, uan] }
    - { task: final, text: 云 | yún, options: [ün, uan, un] }
  speaking: [船 | chuán, 春 | chūn, 黄 | huáng]
