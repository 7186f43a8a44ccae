- slug: the-lamb-that-went-to-school
  title: The Lamb That Went to School
  titleTranslations: { zh: 去上学的小羊羔 }
  level: A2
  songSlug: mary-had-a-little-lamb
  lines:
    - speaker: sam
      text: Today's song is about a girl and her lamb.
      translations: { zh: 今天的歌讲的是一个女孩和她的小羊羔。 }
    - speaker: sam
      text: A lamb is a baby sheep, and its wool is called fleece.
      translations: { zh: lamb 是小羊，它身上的毛叫 fleece。 }
    - speaker: aya
      text: This one follows her everywhere, even to school.
      translations: { zh: 这只小羊到哪里都跟着她，连上学也不例外。 }
    - speaker: sam
      text: Thomas Edison used these words to test his first recording machine.
      translations: { zh: 托马斯·爱迪生曾用这段歌词测试他的第一台留声机。 }
    - speaker: aya
      text: He only said them. I am going to sing them.
      translations: { zh: 他只是念了念，我可要唱出来。 }

- slug: a-song-in-space
  title: A Song in Space
  titleTranslations: { zh: 太空里的歌 }
  level: B1
  songSlug: jingle-bells
  lines:
    - speaker: ben
      text: Everybody thinks that Jingle Bells is about Christmas.
      translations: { zh: 大家都以为《铃儿响叮当》唱的是圣诞节。 }
    - speaker: mia
      text: But the words never mention it. They are about racing through the snow.
      translations: { zh: 可歌词里根本没提圣诞节，唱的是在雪地里飞奔。 }
    - speaker: ben
      text: A sleigh is like a carriage with no wheels.
      translations: { zh: 雪橇就像一辆没有轮子的马车。 }
    - speaker: mia
      text: Two astronauts once played this song in space.
      translations: { zh: 曾有两名宇航员在太空中演奏过这首歌。 }
    - speaker: ben
      text: They brought the bells, but they left the horse at home.
      translations: { zh: 他们带上了铃铛，却把马留在了家里。 }
