# Model-written. docs/lessons.md describes the fields. The first option is the correct one.

- id: a-e
  badge: Aa
  title: { en: Letters A to E, zh: 字母 A 到 E }
  explanation:
    en: English has 26 letters, each with a capital and a small form. A letter’s name is often not the sound that it makes in a word.
    zh: 英语有 26 个字母，各有大写和小写。字母的名称往往不同于它在单词中的发音。
  rule:
    en: Small b faces right, and small d faces left.
    zh: 小写 b 的圆朝右，小写 d 的圆朝左。
  examples:
    - { text: A a | /eɪ/, en: apple, speech: A., zh: apple 苹果 }
    - { text: B b | /biː/, en: book, speech: B., zh: book 书 }
    - { text: C c | /siː/, en: cat, speech: C., zh: cat 猫 }
    - { text: D d | /diː/, en: dog, speech: D., zh: dog 狗 }
    - { text: E e | /iː/, en: egg, speech: E., zh: egg 鸡蛋 }
  questions:
    - { task: lowerCase, text: B, options: [b, d, p] }
    - { task: lowerCase, text: D, options: [d, b, q] }
    - { text: A  B  ___  D, options: [C, E, G] }
  speaking: ['A, B, C, D, E']

- id: f-j
  badge: Ff
  title: { en: Letters F to J, zh: 字母 F 到 J }
  explanation:
    en: 'The names of G and J are easy to swap: G rhymes with “see”, and J with “day”. The word “I” is always a capital.'
    zh: G 和 J 的名称容易混淆：G 与 see 押韵，J 与 day 押韵。表示“我”的 I 永远大写。
  rule:
    en: G rhymes with “see”, and J with “day”.
    zh: G 与 see 押韵，J 与 day 押韵。
  examples:
    - { text: F f | /ef/, en: fish, speech: F., zh: fish 鱼 }
    - { text: G g | /dʒiː/, en: goat, speech: G., zh: goat 山羊 }
    - { text: H h | /eɪtʃ/, en: hat, speech: H., zh: hat 帽子 }
    - { text: I i | /aɪ/, en: ink, speech: I., zh: ink 墨水 }
    - { text: J j | /dʒeɪ/, en: juice, speech: J., zh: juice 果汁 }
  questions:
    - { task: lowerCase, text: G, options: [g, j, q] }
    - { task: lowerCase, text: I, options: [i, l, j] }
    - { text: F  G  ___  I, options: [H, J, E] }
  speaking: ['F, G, H, I, J']

- id: k-o
  badge: Kk
  title: { en: Letters K to O, zh: 字母 K 到 O }
  explanation:
    en: The names of L, M and N all start with the vowel of “bed”. Each is one syllable, with no vowel after it.
    zh: L、M、N 的名称都以 bed 中的元音开头，各只有一个音节，结尾不要加元音。
  rule:
    en: M ends with closed lips, and N with open lips.
    zh: M 以闭唇结束，N 结束时双唇分开。
  examples:
    - { text: K k | /keɪ/, en: key, speech: K., zh: key 钥匙 }
    - { text: L l | /el/, en: lemon, speech: L., zh: lemon 柠檬 }
    - { text: M m | /em/, en: milk, speech: M., zh: milk 牛奶 }
    - { text: N n | /en/, en: nose, speech: N., zh: nose 鼻子 }
    - { text: O o | /oʊ/, en: orange, speech: O., british: O o | /əʊ/, zh: orange 橙子 }
  questions:
    - { task: lowerCase, text: L, options: [l, i, t] }
    - { task: lowerCase, text: N, options: [n, m, u] }
    - { text: K  L  ___  N, options: [M, O, J] }
  speaking: ['K, L, M, N, O']

- id: p-t
  badge: Pp
  title: { en: Letters P to T, zh: 字母 P 到 T }
  explanation:
    en: In words, q is almost always followed by u. The names of P and T start with a puff of air.
    zh: 在单词中，q 后面几乎总是跟着 u。P 和 T 的名称开头要送气。
  rule:
    en: Small p faces right, and small q faces left.
    zh: 小写 p 的圆朝右，小写 q 的圆朝左。
  examples:
    - { text: P p | /piː/, en: pen, speech: P., zh: pen 钢笔 }
    - { text: Q q | /kjuː/, en: queen, speech: Q., zh: queen 女王 }
    - { text: R r | /ɑːr/, en: rain, speech: R., british: R r | /ɑː/, zh: rain 雨 }
    - { text: S s | /es/, en: sun, speech: S., zh: sun 太阳 }
    - { text: T t | /tiː/, en: tea, speech: T., zh: tea 茶 }
  questions:
    - { task: lowerCase, text: Q, options: [q, p, g] }
    - { task: lowerCase, text: R, options: [r, n, v] }
    - { text: P  Q  ___  S, options: [R, T, O] }
  speaking: ['P, Q, R, S, T']

- id: u-z
  badge: Uu
  title: { en: Letters U to Z, zh: 字母 U 到 Z }
  explanation:
    en: 'U is the last of the five vowel letters: a, e, i, o, u. Z is “zee” in American English and “zed” in British English.'
    zh: U 是五个元音字母 a、e、i、o、u 中的最后一个。Z 在美音中读 zee，在英音中读 zed。
  rule:
    en: For V, your teeth touch your lip. W is “double U”.
    zh: 读 V 时上齿碰下唇；W 读作 double U。
  examples:
    - { text: U u | /juː/, en: umbrella, speech: U., zh: umbrella 雨伞 }
    - { text: V v | /viː/, en: van, speech: V., zh: van 货车 }
    - { text: W w | /ˈdʌbəljuː/, en: water, speech: W., zh: water 水 }
    - { text: X x | /eks/, en: box, speech: X., zh: box 盒子 }
    - { text: Y y | /waɪ/, en: yellow, speech: Y., zh: yellow 黄色 }
    - { text: Z z | /ziː/, en: zoo, speech: Z., british: Z z | /zed/, zh: zoo 动物园 }
  questions:
    - { task: lowerCase, text: Y, options: [y, v, g] }
    - { task: lowerCase, text: U, options: [u, n, v] }
    - { text: U  V  ___  X, options: [W, Y, T] }
  speaking: ['U, V, W, X, Y, Z']
