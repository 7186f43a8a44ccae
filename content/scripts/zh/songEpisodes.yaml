- slug: two-strange-tigers
  title: 奇怪的老虎
  titleTranslations: { en: The Strange Tigers }
  level: A1
  songSlug: two-tigers
  lines:
    - speaker: mia
      text: 今天我们听一首歌。
      translations: { en: Today we're listening to a song. }
    - speaker: kai
      text: 中国的小朋友都会唱。
      translations: { en: Every child in China can sing it. }
    - speaker: mia
      text: 歌里有什么动物？
      translations: { en: 'What animals are in the song?' }
    - speaker: kai
      text: 有老虎，可是你不用怕。
      translations: { en: "Tigers, but you needn't be afraid." }
    - speaker: mia
      text: 好，我们一起唱吧。
      translations: { en: "Good, let's sing together." }

- slug: the-famous-flower
  title: 最有名的花
  titleTranslations: { en: The Most Famous Flower }
  level: B1
  songSlug: jasmine-flower
  lines:
    - speaker: otto
      text: 茉莉花是一首很有名的中国民歌。
      translations: { en: Jasmine Flower is a famous Chinese folk song. }
    - speaker: lin
      text: 这种花又小又白，闻起来特别香。
      translations: { en: 'The flower is small and white, and smells wonderful.' }
      readings: { 种: zhǒng }
    - speaker: otto
      text: 一位意大利作曲家还把这首歌写进了歌剧。
      translations: { en: An Italian composer even put the song into an opera. }
      readings: { 首: shǒu }
    - speaker: otto
      text: 不过，我更喜欢把花放进茶里。
      translations: { en: But I would rather put the flowers in my tea. }
    - speaker: lin
      text: 那您一边喝茶，一边听我唱吧。
      translations: { en: Then drink your tea while I sing. }
