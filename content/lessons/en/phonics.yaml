# Model-written. docs/lessons.md describes the fields. The first option is the correct one.

- id: short-vowels
  badge: a e i
  title: { en: Short vowels, zh: 短元音 }
  explanation:
    en: 'One vowel letter between consonants usually has its short sound. Say each sound on its own, then blend them: c-a-t, cat.'
    zh: 夹在辅音之间的单个元音字母通常发短音。先逐个读出每个音，再拼在一起：c-a-t，cat。
  rule:
    en: cat /æ/ · bed /e/ · sit /ɪ/ · cup /ʌ/
    zh: cat /æ/；bed /e/；sit /ɪ/；cup /ʌ/
  examples:
    - { text: 'c[a]t', zh: 猫 }
    - { text: 'b[e]d', zh: 床 }
    - { text: 's[i]t', zh: 坐 }
    - { text: 'h[o]t', zh: 热的 }
    - { text: 'c[u]p', zh: 杯子 }
  questions:
    - { task: sound, text: /æ/, options: [map, mop, men] }
    - { task: sound, text: /ɪ/, options: [pin, pen, pan] }
    - { task: sound, text: /ʌ/, options: [bug, bag, big] }
    - { task: sound, text: /e/, options: [ten, tin, tan] }
  contrasts:
    - [bag, beg, big, bug]
    - [hat, hit, hot, hut]

- id: silent-e
  badge: a_e
  title: { en: Silent e, zh: 不发音的 e }
  explanation:
    en: 'A final e is silent, but it makes the vowel before it say its own name: “cap” becomes “cape”.'
    zh: 词尾的 e 不发音，却让前面的元音读字母本身的音：cap 变成 cape。
  rule:
    en: 'vowel + consonant + e: the vowel says its name'
    zh: 元音 + 辅音 + e：元音读字母音
  examples:
    - { text: 'c[a]k[e]', zh: 蛋糕 }
    - { text: 'b[i]k[e]', zh: 自行车 }
    - { text: 'h[o]m[e]', zh: 家 }
    - { text: 'c[u]t[e]', zh: 可爱的 }
  questions:
    - { task: sound, text: /eɪ/, options: [tape, tap, top] }
    - { task: sound, text: /aɪ/, options: [kite, kit, cat] }
    - { task: sound, text: /juː/, options: [cube, cub, cab] }
    - { task: rhyme, text: note, options: [boat, not, nut] }
  contrasts:
    - [cap, cape]
    - [bit, bite]
    - [hop, hope]

- id: sh-ch
  badge: sh
  title: { en: 'sh, ch and tch', zh: sh、ch 和 tch }
  explanation:
    en: Two letters can spell one sound. The sound of sh flows, while ch starts with a stop. After a short vowel, ch is usually spelled tch.
    zh: 两个字母可以只发一个音。sh 的气流是连续的，ch 则先阻塞再放开。在短元音后，ch 通常拼作 tch。
  rule:
    en: sh /ʃ/ · ch and tch /tʃ/
    zh: sh 读 /ʃ/；ch 和 tch 读 /tʃ/
  examples:
    - { text: '[sh]op', zh: 商店 }
    - { text: 'fi[sh]', zh: 鱼 }
    - { text: '[ch]air', zh: 椅子 }
    - { text: 'ca[tch]', zh: 抓住 }
  questions:
    - { task: sound, text: /ʃ/, options: [wish, witch, with] }
    - { task: sound, text: /tʃ/, options: [lunch, lush, luck] }
    - { text: Our team won the ma___., options: [tch, ch, c] }
    - { task: rhyme, text: rich, options: [pitch, dish, risk] }
  contrasts:
    - [ship, chip]
    - [wash, watch]

- id: th
  badge: th
  title: { en: The two sounds of th, zh: th 的两种读音 }
  explanation:
    en: The letters th spell a breathy sound in words like “think”, and a buzzing one in small grammar words like “this” and before -er.
    zh: th 在 think 等实词中读清音，在 this 等功能词中以及 -er 前读浊音。
  rule:
    en: think /θ/ · this, mother /ð/
    zh: think 读 /θ/；this、mother 读 /ð/
  examples:
    - { text: '[th]ink', zh: 想 }
    - { text: 'ba[th]', zh: 洗澡 }
    - { text: '[th]is', zh: 这个 }
    - { text: 'mo[th]er', zh: 母亲 }
  questions:
    - { task: sound, text: /θ/, options: [thank, that, they] }
    - { task: sound, text: /ð/, options: [weather, three, month] }
    - { task: sound, text: /θ/, options: [tooth, brother, those] }
    - { task: sound, text: /ð/, options: [then, thin, thick] }
  contrasts:
    - [thin, tin, fin]
    - [they, day]

- id: ee-ea
  badge: ee
  title: { en: ee and ea, zh: ee 和 ea }
  explanation:
    en: Both ee and ea usually spell the long vowel of “see”. In a few common words, such as “bread” and “head”, ea is short.
    zh: ee 和 ea 通常都读 see 中的长元音。在 bread、head 等少数常用词中，ea 读短音。
  rule:
    en: ee, ea /iː/ · sometimes ea /e/
    zh: ee、ea 读 /iː/；ea 有时读 /e/
  examples:
    - { text: 'tr[ee]', zh: 树 }
    - { text: 'sl[ee]p', zh: 睡觉 }
    - { text: 't[ea]m', zh: 队 }
    - { text: 'br[ea]d', zh: 面包 }
  questions:
    - { task: sound, text: /iː/, options: [beach, head, bed] }
    - { task: sound, text: /e/, options: [heavy, clean, green] }
    - { task: rhyme, text: feet, options: [seat, sweat, fit] }
    - { task: rhyme, text: red, options: [head, bead, need] }
  contrasts:
    - [meat, met]
    - [sleep, slip]

- id: ai-ay
  badge: ai
  title: { en: ai and ay, zh: ai 和 ay }
  explanation:
    en: Both spell the vowel of “day”. Write ai in the middle of a syllable and ay at its end.
    zh: 两者都读 day 中的元音。音节中间写 ai，音节末尾写 ay。
  rule:
    en: '/eɪ/: ai in the middle · ay at the end'
    zh: /eɪ/：词中写 ai，词尾写 ay
  examples:
    - { text: 'r[ai]n', zh: 雨 }
    - { text: 'w[ai]t', zh: 等待 }
    - { text: 'pl[ay]', zh: 玩 }
    - { text: 'tod[ay]', zh: 今天 }
  questions:
    - { text: We went by tr___n., options: [ai, ay, a] }
    - { text: Please st___ here., options: [ay, ai, ey] }
    - { task: sound, text: /eɪ/, options: [paint, pant, pint] }
    - { task: rhyme, text: made, options: [paid, said, mad] }
  contrasts:
    - [pain, pen, pan]
    - [wait, wet]

- id: oa-ow
  badge: oa
  title: { en: oa and ow, zh: oa 和 ow }
  explanation:
    en: The vowel of “go” is often spelled oa in the middle of a word and ow at its end.
    zh: go 中的元音在词中常拼作 oa，在词尾常拼作 ow。
  rule:
    en: 'the vowel of “go”: oa in the middle · ow at the end'
    zh: go 的元音：词中写 oa，词尾写 ow
  examples:
    - { text: 'b[oa]t', zh: 小船 }
    - { text: 'r[oa]d', zh: 道路 }
    - { text: 'sn[ow]', zh: 雪 }
    - { text: 'wind[ow]', zh: 窗户 }
  questions:
    - { text: Put on your c___t. It’s cold., options: [oa, ow, ou] }
    - { text: Bananas are yell___., options: [ow, oa, o] }
    - { task: rhyme, text: go, options: [slow, cow, do] }
    - { task: rhyme, text: hope, options: [soap, shop, soup] }
  contrasts:
    - [coat, cut, cat]
    - [road, rod]

- id: igh-y
  badge: igh
  title: { en: 'igh, ie and y', zh: igh、ie 和 y }
  explanation:
    en: The vowel of “my” can be spelled igh, ie or y. At the end of a longer word, y usually sounds like “ee” instead.
    zh: my 中的元音可以拼作 igh、ie 或 y。在多音节词的末尾，y 通常读 /i/。
  rule:
    en: night, pie, fly /aɪ/ · happy /i/
    zh: night、pie、fly 读 /aɪ/；happy 读 /i/
  examples:
    - { text: 'n[igh]t', zh: 夜晚 }
    - { text: 'p[ie]', zh: 馅饼 }
    - { text: 'fl[y]', zh: 飞 }
    - { text: 'happ[y]', zh: 快乐的 }
  questions:
    - { task: sound, text: /aɪ/, options: [sky, city, baby] }
    - { text: Turn on the l___t., options: [igh, ie, y] }
    - { task: rhyme, text: white, options: [right, eight, wit] }
    - { task: rhyme, text: high, options: [tie, key, hay] }
  contrasts:
    - [light, lit, late]
    - [fight, fit]

- id: oo
  badge: oo
  title: { en: Long and short oo, zh: oo 的长音和短音 }
  explanation:
    en: The letters oo are usually long, as in “moon”. They are short before k and in a few words such as “good” and “foot”.
    zh: oo 通常读长音，如 moon。在 k 前以及 good、foot 等少数词中读短音。
  rule:
    en: moon /uː/ · book, good /ʊ/
    zh: moon 读 /uː/；book、good 读 /ʊ/
  examples:
    - { text: 'm[oo]n', zh: 月亮 }
    - { text: 'f[oo]d', zh: 食物 }
    - { text: 'b[oo]k', zh: 书 }
    - { text: 'g[oo]d', zh: 好的 }
  questions:
    - { task: sound, text: /uː/, options: [school, look, foot] }
    - { task: sound, text: /ʊ/, options: [cook, soon, zoo] }
    - { task: rhyme, text: could, options: [wood, food, cold] }
    - { task: rhyme, text: blue, options: [too, toe, took] }
  contrasts:
    - [pool, pull]
    - [look, luck]

- id: ou-oi
  badge: ou
  title: { en: 'ou, ow, oi and oy', zh: ou、ow、oi 和 oy }
  explanation:
    en: The vowel of “now” is spelled ou or ow. The vowel of “boy” is spelled oi in the middle of a word and oy at its end.
    zh: now 中的元音拼作 ou 或 ow。boy 中的元音在词中拼作 oi，在词尾拼作 oy。
  rule:
    en: ou, ow /aʊ/ · oi, oy /ɔɪ/
    zh: ou、ow 读 /aʊ/；oi、oy 读 /ɔɪ/
  examples:
    - { text: 'h[ou]se', zh: 房子 }
    - { text: 'br[ow]n', zh: 棕色的 }
    - { text: 'c[oi]n', zh: 硬币 }
    - { text: 't[oy]', zh: 玩具 }
  questions:
    - { task: sound, text: /aʊ/, options: [cloud, could, cold] }
    - { task: sound, text: /aʊ/, options: [cow, show, grow] }
    - { text: She has a lovely v___ce., options: [oi, oy, ou] }
    - { text: Enj___ your meal!, options: [oy, oi, ow] }
  contrasts:
    - [loud, load]
    - [boy, buy]

- id: vowel-r
  badge: ar
  title: { en: Vowels before r, zh: 元音加 r }
  explanation:
    en: An r changes the vowel before it. The spellings er, ir and ur all have the same sound. Americans say the r, while most British speakers only lengthen the vowel.
    zh: r 会改变前面元音的读音。er、ir、ur 的读音相同。美音要读出 r，英音一般只把元音拉长。
  rule:
    en: ar as in “car” · or as in “fork” · er, ir, ur as in “her”
    zh: ar 如 car；or 如 fork；er、ir、ur 如 her
  examples:
    - { text: 'c[ar]', zh: 汽车 }
    - { text: 'f[or]k', zh: 叉子 }
    - { text: 'b[ir]d', zh: 鸟 }
    - { text: 'n[ur]se', zh: 护士 }
  questions:
    - { task: rhyme, text: her, options: [fur, far, for] }
    - { task: rhyme, text: hurt, options: [shirt, short, heart] }
    - { task: rhyme, text: park, options: [dark, work, pork] }
    - { task: rhyme, text: born, options: [corn, burn, barn] }
  contrasts:
    - [farm, firm, form]
    - [shirt, short]

- id: soft-c-g
  badge: c g
  title: { en: Soft c and g, zh: c 和 g 的软音 }
  explanation:
    en: Before e, i or y, c sounds like s, and g often sounds like j. Elsewhere they are hard. “Get”, “give” and “girl” are exceptions.
    zh: 在 e、i、y 前，c 读 /s/，g 常读 /dʒ/；其他情况下读 /k/ 和 /ɡ/。get、give、girl 是例外。
  rule:
    en: 'before e, i, y: c /s/ and g /dʒ/'
    zh: 在 e、i、y 前：c 读 /s/，g 读 /dʒ/
  examples:
    - { text: '[c]ity', zh: 城市 }
    - { text: '[c]old', zh: 冷的 }
    - { text: 'pa[g]e', zh: 页 }
    - { text: '[g]ame', zh: 游戏 }
  questions:
    - { task: sound, text: /s/, options: [face, fact, cup] }
    - { task: sound, text: /k/, options: [coat, cent, ice] }
    - { task: sound, text: /dʒ/, options: [giant, goat, glad] }
    - { task: sound, text: /ɡ/, options: [garden, gym, large] }
  contrasts:
    - [race, rake]
    - [hug, huge]

- id: silent-letters
  badge: kn
  title: { en: Silent letters, zh: 不发音的字母 }
  explanation:
    en: 'Some spellings keep a letter that is no longer said: the k of kn, the w of wr, the b of mb and the l of alk.'
    zh: 有些拼写保留了已经不发音的字母：kn 中的 k、wr 中的 w、mb 中的 b，以及 alk 中的 l。
  rule:
    en: kn /n/ · wr /r/ · mb /m/ · no l in “walk”
    zh: kn 读 /n/；wr 读 /r/；mb 读 /m/；walk 中的 l 不发音
  examples:
    - { text: '[k]nee', zh: 膝盖 }
    - { text: '[w]rite', zh: 写 }
    - { text: 'clim[b]', zh: 爬 }
    - { text: 'wa[l]k', zh: 走路 }
  questions:
    - { task: silent, text: know, options: [k, n, o] }
    - { task: silent, text: wrong, options: [w, r, o] }
    - { task: silent, text: lamb, options: [b, l, m] }
    - { task: rhyme, text: time, options: [climb, limb, team] }
  contrasts:
    - [knife, life]
    - [walk, work]

- id: endings
  badge: -ed
  title: { en: The endings -ed and -s, zh: 词尾 -ed 和 -s }
  explanation:
    en: The ending -ed is an extra syllable only after t or d. Otherwise it is /t/ after a voiceless sound and /d/ after a voiced one. In the same way -s is /s/ or /z/, and an extra syllable after a hissing sound.
    zh: -ed 只在 t 或 d 后多出一个音节；在其他清音后读 /t/，浊音后读 /d/。同理，-s 读 /s/ 或 /z/，在咝音后多出一个音节。
  rule:
    en: walked /t/ · played /d/ · wanted /ɪd/ · buses /ɪz/
    zh: walked 读 /t/；played 读 /d/；wanted 读 /ɪd/；buses 读 /ɪz/
  examples:
    - { text: 'walk[ed]', zh: 走（过去式） }
    - { text: 'want[ed]', zh: 想要（过去式） }
    - { text: 'dog[s]', zh: 狗（复数） }
    - { text: 'bus[es]', zh: 公交车（复数） }
  questions:
    - { task: sound, text: /ɪd/, options: [needed, looked, lived] }
    - { task: sound, text: /t/, options: [washed, opened, called] }
    - { task: sound, text: /ɪz/, options: [watches, makes, games] }
    - { task: sound, text: /z/, options: [bags, books, cats] }
  contrasts:
    - [play, played, plays]
    - [start, started]
