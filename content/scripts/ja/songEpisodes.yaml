- slug: a-song-for-spring
  title: 春の歌
  titleTranslations: { en: A Song for Spring, zh: 春天的歌 }
  level: A1
  songSlug: haru-ga-kita
  lines:
    - speaker: ben
      text: 今日は春の歌を聞きましょう。
      translations: { en: Let's listen to a spring song today., zh: 今天我们来听一首春天的歌。 }
    - speaker: mia
      text: 日本の子どもは、学校でこの歌を習います。
      translations:
        { en: Children in Japan learn this song at school., zh: 日本的孩子会在学校学这首歌。 }
      readings: { 日本: にほん }
    - speaker: ben
      text: 難しい歌ですか。
      translations: { en: 'Is it a difficult song?', zh: 这首歌难吗？ }
    - speaker: mia
      text: いいえ、同じ言葉がたくさんあります。
      translations: { en: 'No, many of the words are the same.', zh: 不难，里面有很多重复的词。 }
    - speaker: ben
      text: よかったです。一緒に歌いましょう。
      translations: { en: That's a relief. Let's sing together., zh: 太好了。我们一起唱吧。 }

- slug: under-the-cherry-trees
  title: 桜の木の下で
  titleTranslations: { en: Under the Cherry Trees, zh: 在樱花树下 }
  level: A2
  songSlug: sakura-sakura
  lines:
    - speaker: sam
      text: 春になると、みんなで花見に行きます。
      translations:
        {
          en: 'When spring comes, we all go to see the blossoms.',
          zh: 一到春天，大家就一起去赏花。,
        }
    - speaker: aya
      text: でも、桜は一週間ぐらいで散ってしまいます。
      translations: { en: But the blossoms fall in about a week., zh: 可是樱花一个星期左右就谢了。 }
    - speaker: sam
      text: 私はいつも、お弁当ばかり見ています。
      translations: { en: I only ever look at my lunch box., zh: 我总是只顾着看便当。 }
    - speaker: aya
      text: これは、昔から琴の練習に使われてきた曲です。
      translations:
        {
          en: This tune has long been used for practising the koto.,
          zh: 这是一首自古用来练习古筝的曲子。,
        }
      readings: { 琴: こと }
    - speaker: aya
      text: 今年は花を見ながら聞いてください。
      translations:
        { en: 'This year, look at the blossoms while you listen.', zh: 今年请一边看花一边听吧。 }
