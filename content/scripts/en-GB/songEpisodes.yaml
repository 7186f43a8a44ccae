- slug: a-poem-about-a-star
  title: A Poem About a Star
  titleTranslations: { zh: 一首写星星的诗 }
  level: A1
  songSlug: twinkle-twinkle
  lines:
    - speaker: leo
      text: Look up at the sky. What can you see?
      translations: { zh: 抬头看看天空。你看到了什么？ }
    - speaker: mia
      text: This is England, so I can see clouds.
      translations: { zh: 这里是英格兰，所以我看到了云。 }
    - speaker: leo
      text: Behind the clouds, there is a little star.
      translations: { zh: 云的后面有一颗小星星。 }
    - speaker: leo
      text: Jane Taylor wrote a poem about it two hundred years ago.
      translations: { zh: 两百年前，简·泰勒为它写了一首诗。 }
    - speaker: mia
      text: I know that one! Sing it with me.
      translations: { zh: 这首我会！和我一起唱吧。 }

- slug: the-bridge-that-moved
  title: The Bridge That Moved
  titleTranslations: { zh: 搬了家的桥 }
  level: B1
  songSlug: london-bridge
  lines:
    - speaker: otto
      text: There has been a bridge in London since Roman times.
      translations: { zh: 从罗马时代起，伦敦就有一座桥。 }
    - speaker: aya
      text: According to the song, it keeps falling down.
      translations: { zh: 照歌里的说法，它总是要倒。 }
    - speaker: otto
      text: The last one was sinking, so the city sold it to an American.
      translations: { zh: 上一座桥在下沉，于是伦敦把它卖给了一个美国人。 }
    - speaker: otto
      text: He shipped the stones home and built it again in the desert.
      translations: { zh: 他把石块运回国，在沙漠里重新建了起来。 }
    - speaker: aya
      text: Then we had better sing before they sell this one.
      translations: { zh: 那我们最好趁这一座还没卖掉赶紧唱。 }
