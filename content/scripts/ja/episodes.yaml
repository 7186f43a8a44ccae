- slug: magical-cat
  title: 魔法の猫
  titleTranslations: { en: The Magic Cat, zh: 魔法猫 }
  level: A1
  theme: anime
  ambience: night
  lines:
    - speaker: kai
      text: こんばんは。僕は魔法の猫です。
      translations:
        en: Good evening. I am a magic cat.
        zh: 晚上好。我是一只魔法猫。
    - speaker: aya
      text: 猫が話しています！
      translations:
        en: The cat is talking!
        zh: 猫在说话！
      expression: surprised
    - speaker: kai
      text: 世界が危ないです。一緒に来てください。
      translations:
        en: The world is in danger. Please come with me.
        zh: 世界有危险。请跟我来。
    - speaker: aya
      text: わかりました。どこへ行きますか。
      translations:
        en: All right. Where are we going?
        zh: 好的。我们去哪里？
    - speaker: kai
      text: 台所です。あの白いドアを開けてください。
      translations:
        en: To the kitchen. Please open that white door.
        zh: 去厨房。请打开那扇白色的门。
    - speaker: aya
      text: これは冷蔵庫ですよ。
      translations:
        en: This is the fridge.
        zh: 这是冰箱呀。
    - speaker: kai
      text: 中に悪い魚がいます。僕が食べます。
      translations:
        en: There is an evil fish inside. I will eat it.
        zh: 里面有一条邪恶的鱼。我来吃掉它。
    - speaker: aya
      text: それは私の晩ご飯です！
      translations:
        en: That's my dinner!
        zh: 那是我的晚饭！
      expression: angry
    - speaker: kai
      text: ありがとう。世界はもう大丈夫です。
      translations:
        en: Thank you. The world is safe now.
        zh: 谢谢。世界已经安全了。
      expression: happy

- slug: demon-king
  title: 魔王の休日
  titleTranslations: { en: The Demon King's Day Off, zh: 魔王的休息日 }
  level: B1
  membersOnly: true
  theme: anime
  ambience: wind
  lines:
    - speaker: sam
      text: 魔王、出てこい！今日こそお前を倒す！
      translations:
        en: Come out, Demon King! Today I will defeat you!
        zh: 魔王，出来！今天我一定要打倒你！
      expression: angry
    - speaker: lin
      text: 失礼ですが、ご予約はございますか。
      translations:
        en: Excuse me, but do you have an appointment?
        zh: 不好意思，请问您有预约吗？
    - speaker: sam
      text: 予約はないが、十年も旅をしてきたんだ。
      translations:
        en: No, but I have travelled for ten whole years.
        zh: 没有预约，可我走了整整十年才到这里。
    - speaker: lin
      text: 申し訳ありませんが、本日はお休みです。
      translations:
        en: I'm very sorry, but he is off today.
        zh: 非常抱歉，他今天休息。
    - speaker: sam
      text: 世界を滅ぼすんじゃなかったのか。
      translations:
        en: Wasn't he going to destroy the world?
        zh: 他不是要毁灭世界吗？
    - speaker: lin
      text: 娘さんの運動会がありまして。
      translations:
        en: It's his daughter's sports day, you see.
        zh: 因为他女儿今天开运动会。
    - speaker: sam
      text: それなら仕方がないな。
      translations:
        en: Well, that can't be helped.
        zh: 那就没办法了。
    - speaker: lin
      text: 来週の火曜日はいかがでしょうか。
      translations:
        en: How would next Tuesday suit you?
        zh: 您看下周二怎么样？
    - speaker: sam
      text: その日は歯医者だから、水曜日で頼む。
      translations:
        en: I have the dentist that day, so make it Wednesday.
        zh: 那天我要看牙医，就约周三吧。

# Retold from the folk tale. Public domain.
- slug: momotaro
  title: 桃太郎
  titleTranslations: { en: 'Momotaro, the Peach Boy', zh: 桃太郎 }
  level: A2
  theme: literature
  ambience: park
  lines:
    - speaker: rosa
      text: 昔、ある所に、おじいさんとおばあさんがいました。
      translations:
        en: Long ago, there lived an old man and an old woman.
        zh: 从前，有一位老爷爷和一位老奶奶。
    - speaker: rosa
      text: ある日、川から大きな桃が流れてきました。
      translations:
        en: One day, a big peach came floating down the river.
        zh: 有一天，河里漂来一个大桃子。
    - speaker: rosa
      text: 桃の中から、元気な男の子が生まれました。
      translations:
        en: Out of the peach came a healthy baby boy.
        zh: 桃子里生出了一个健康的男孩。
    - speaker: rosa
      text: 名前は桃太郎です。
      translations:
        en: His name was Momotaro.
        zh: 他的名字叫桃太郎。
    - speaker: rosa
      text: 大きくなった桃太郎は、鬼の島へ出かけました。
      translations:
        en: When he grew up, he set out for the ogres' island.
        zh: 桃太郎长大后，出发去了鬼岛。
    - speaker: rosa
      text: 途中で、犬と猿とキジに団子をあげました。
      translations:
        en: On the way, he gave dumplings to a dog, a monkey and a pheasant.
        zh: 路上，他把团子分给了狗、猴子和野鸡。
    - speaker: rosa
      text: みんなで力を合わせて、鬼に勝ちました。
      translations:
        en: Working together, they beat the ogres.
        zh: 大家齐心协力，打败了恶鬼。
    - speaker: rosa
      text: そして、宝物を持って村に帰りました。
      translations:
        en: Then they went home to the village with the treasure.
        zh: 然后，他们带着宝物回到了村子。
      expression: happy
      readings: { 宝物: たからもの }

# Natsume Soseki, I Am a Cat (1905), opening, abridged and in modern spelling. Public domain.
- slug: i-am-a-cat
  title: 吾輩は猫である
  titleTranslations: { en: I Am a Cat, zh: 我是猫 }
  level: B2
  theme: literature
  lines:
    - speaker: otto
      text: 吾輩は猫である。
      translations:
        en: I am a cat.
        zh: 我是猫。
    - speaker: otto
      text: 名前はまだ無い。
      translations:
        en: As yet I have no name.
        zh: 名字还没有。
    - speaker: otto
      text: どこで生まれたか、とんと見当がつかぬ。
      translations:
        en: I have not the faintest idea where I was born.
        zh: 生在哪里，我全然不知。
    - speaker: otto
      text: 何でも薄暗いじめじめした所で、泣いていたことだけは記憶している。
      translations:
        en: All I remember is crying in some dim, damp place.
        zh: 只记得自己在一个阴暗潮湿的地方哭叫。
      readings: { 何: なん }
    - speaker: otto
      text: 吾輩はここで初めて人間というものを見た。
      translations:
        en: It was there that I first saw a human being.
        zh: 我在那里第一次见到了叫做人的东西。
    - speaker: otto
      text: しかもあとで聞くと、それは書生という種族であったそうだ。
      translations:
        en: I heard later that it was of the breed called students.
        zh: 而且后来听说，那是叫做书生的一族。
    - speaker: otto
      text: この書生というのは、時々我々をつかまえて煮て食うという話である。
      translations:
        en: They say that these students sometimes catch us, boil us and eat us.
        zh: 据说这种书生常常把我们捉去煮了吃。
    - speaker: otto
      text: しかしその当時は、別段恐ろしいとも思わなかった。
      translations:
        en: At the time, however, I was not particularly afraid.
        zh: 不过在当时，我倒也不觉得特别可怕。

- slug: sumimasen
  title: 便利な「すみません」
  titleTranslations: { en: One Word for Everything, zh: 万能的“すみません” }
  level: A1
  theme: vocabulary
  lines:
    - speaker: aya
      text: 今日の言葉は、すみません、です。
      translations:
        en: Today's word is "sumimasen".
        zh: 今天要学的词是“すみません”。
    - speaker: aya
      text: 店で人を呼ぶ時に使います。
      translations:
        en: You use it to call someone in a shop.
        zh: 在店里叫人的时候用它。
    - speaker: ben
      text: すみません、水をください。
      translations:
        en: Excuse me, some water, please.
        zh: 劳驾，请给我水。
    - speaker: aya
      text: ありがとうの意味もあります。
      translations:
        en: It can also mean thank you.
        zh: 它也有“谢谢”的意思。
    - speaker: ben
      text: お菓子もですか。どうもすみません。
      translations:
        en: Sweets too? Thank you so much.
        zh: 还有点心吗？太谢谢了。
    - speaker: aya
      text: それは私のお菓子です。
      translations:
        en: Those are my sweets.
        zh: 那是我的点心。
    - speaker: ben
      text: すみません、もう食べました。
      translations:
        en: Sorry, I have already eaten them.
        zh: 对不起，我已经吃了。
    - speaker: aya
      text: はい、とても上手ですね。
      translations:
        en: Yes, you are very good at this.
        zh: 好，你用得非常好。

- slug: sound-words
  title: ぺこぺこ、ぺらぺら
  titleTranslations: { en: Words That Come in Pairs, zh: 日语的叠词 }
  level: A2
  theme: vocabulary
  lines:
    - speaker: noor
      text: 日本語には、同じ音を繰り返す言葉があります。
      translations:
        en: Japanese has words that repeat the same sound.
        zh: 日语里有些词会重复同样的音。
    - speaker: noor
      text: おなかがすいた時は、ぺこぺこです。
      translations:
        en: When you are hungry, you are "pekopeko".
        zh: 肚子饿的时候，说“ぺこぺこ”。
    - speaker: leo
      text: 試験の前は、どきどきします。
      translations:
        en: Before an exam, my heart goes "dokidoki".
        zh: 考试之前，心会“どきどき”地跳。
    - speaker: noor
      text: 旅行の前は、わくわくしますね。
      translations:
        en: Before a trip, you feel "wakuwaku", excited.
        zh: 旅行之前，会兴奋得“わくわく”。
    - speaker: leo
      text: 夜は星がきらきら光ります。
      translations:
        en: At night the stars shine "kirakira".
        zh: 夜里星星“きらきら”地闪。
    - speaker: noor
      text: 外国語が上手な人は、ぺらぺらです。
      translations:
        en: Someone fluent in a foreign language is "perapera".
        zh: 外语说得流利的人，是“ぺらぺら”。
    - speaker: leo
      text: 私は日本語がぺこぺこです。
      translations:
        en: My Japanese is "pekopeko".
        zh: 我的日语很“ぺこぺこ”。
    - speaker: noor
      text: 先にお昼ご飯にしましょう。
      translations:
        en: Let's have lunch first.
        zh: 我们还是先吃午饭吧。
      expression: happy

- slug: convenience-store
  title: コンビニで
  titleTranslations: { en: At the Convenience Store, zh: 在便利店 }
  level: A1
  theme: dailyLife
  ambience: market
  lines:
    - speaker: lin
      text: いらっしゃいませ。こちらへどうぞ。
      translations:
        en: Welcome. This way, please.
        zh: 欢迎光临。这边请。
      expression: happy
    - speaker: sam
      text: このお弁当とアイスをください。
      translations:
        en: This boxed lunch and this ice cream, please.
        zh: 我要这份便当和冰淇淋。
    - speaker: lin
      text: お弁当は温めますか。
      translations:
        en: Shall I heat the lunch?
        zh: 便当要加热吗？
    - speaker: sam
      text: はい、全部お願いします。
      translations:
        en: Yes, all of it, please.
        zh: 好，全部都要。
    - speaker: lin
      text: アイスも温めますか。
      translations:
        en: Shall I heat the ice cream too?
        zh: 冰淇淋也要加热吗？
      expression: surprised
    - speaker: sam
      text: いいえ、お弁当だけです。
      translations:
        en: No, only the lunch.
        zh: 不，只热便当。
    - speaker: lin
      text: 七百円です。袋は要りますか。
      translations:
        en: That's seven hundred yen. Do you need a bag?
        zh: 七百日元。需要袋子吗？
    - speaker: sam
      text: 大丈夫です。ありがとうございます。
      translations:
        en: I'm fine. Thank you.
        zh: 不用了。谢谢。

- slug: lost-glasses
  title: 交番で
  titleTranslations: { en: At the Police Box, zh: 在派出所 }
  level: A2
  theme: dailyLife
  ambience: street
  lines:
    - speaker: otto
      text: すみません、眼鏡をなくしてしまいました。
      translations:
        en: Excuse me, I have lost my glasses.
        zh: 不好意思，我把眼镜弄丢了。
    - speaker: mia
      text: 最後に使ったのはいつですか。
      translations:
        en: When did you last use them?
        zh: 您最后一次用是什么时候？
    - speaker: otto
      text: 今朝、公園で新聞を読んだ時です。
      translations:
        en: This morning, when I read the paper in the park.
        zh: 今天早上在公园看报纸的时候。
    - speaker: mia
      text: どんな眼鏡ですか。
      translations:
        en: What do they look like?
        zh: 是什么样的眼镜？
    - speaker: otto
      text: 黒くて丸い眼鏡です。
      translations:
        en: They are black and round.
        zh: 黑色的圆眼镜。
    - speaker: mia
      text: 頭の上にあるのと同じですか。
      translations:
        en: Like the ones on top of your head?
        zh: 和您头上那副一样吗？
    - speaker: otto
      text: 日本の警察は仕事が速いですね。
      translations:
        en: The Japanese police do work fast.
        zh: 日本的警察办事真快啊。
      readings: { 日本: にほん }
    - speaker: mia
      text: 気をつけて帰ってください。
      translations:
        en: Take care on your way home.
        zh: 回去路上请小心。
      expression: happy

- slug: self-introduction
  title: 自己紹介
  titleTranslations: { en: Introducing Myself, zh: 自我介绍 }
  level: A1
  theme: speeches
  lines:
    - speaker: mia
      text: 皆さん、こんにちは。ミアです。
      translations:
        en: Hello, everyone. I'm Mia.
        zh: 大家好。我是米娅。
      expression: happy
    - speaker: mia
      text: 去年、イギリスから来ました。
      translations:
        en: I came from Britain last year.
        zh: 我去年从英国来。
    - speaker: mia
      text: 今、大学で勉強しています。
      translations:
        en: I am studying at university now.
        zh: 我现在在大学学习。
    - speaker: mia
      text: 音楽と映画が好きです。
      translations:
        en: I like music and films.
        zh: 我喜欢音乐和电影。
    - speaker: mia
      text: 毎日、漢字を五つ覚えます。
      translations:
        en: Every day I learn five kanji.
        zh: 我每天记五个汉字。
    - speaker: mia
      text: そして、毎晩、四つ忘れます。
      translations:
        en: And every night I forget four.
        zh: 然后每天晚上忘掉四个。
      expression: sad
    - speaker: mia
      text: でも、勉強はとても楽しいです。
      translations:
        en: But studying is great fun.
        zh: 不过学习非常开心。
      expression: happy
    - speaker: mia
      text: 私とたくさん話してください。
      translations:
        en: Please talk with me a lot.
        zh: 请多和我说话。
    - speaker: mia
      text: どうぞよろしくお願いします。
      translations:
        en: I look forward to knowing you.
        zh: 请多多关照。
      expression: happy

- slug: graduation
  title: 卒業する皆さんへ
  titleTranslations: { en: To Our Graduates, zh: 致毕业生 }
  level: B1
  membersOnly: true
  theme: speeches
  lines:
    - speaker: otto
      text: 皆さん、ご卒業おめでとうございます。
      translations:
        en: Congratulations on your graduation, everyone.
        zh: 同学们，祝贺你们毕业。
    - speaker: otto
      text: 校長の話は長いと、三年間言われてきました。
      translations:
        en: For three years I have been told that my speeches are long.
        zh: 三年来，大家一直说校长讲话太长。
    - speaker: otto
      text: ですから、今日は一つだけ話します。
      translations:
        en: So today I will say just one thing.
        zh: 所以今天我只讲一件事。
    - speaker: otto
      text: これから皆さんは、何度も失敗するでしょう。
      translations:
        en: In the years ahead you will fail many times.
        zh: 今后你们会失败很多次。
    - speaker: otto
      text: 転ぶのは、前に進んでいる証拠です。
      translations:
        en: Falling over is proof that you are moving forward.
        zh: 摔倒，正说明你们在前进。
    - speaker: otto
      text: 立てない時は、誰かの手を借りてください。
      translations:
        en: When you cannot get up, take someone's hand.
        zh: 站不起来的时候，就借别人的手。
    - speaker: otto
      text: そしていつか、誰かに手を貸してあげてください。
      translations:
        en: And one day, lend your hand to someone else.
        zh: 将来有一天，也请向别人伸出手。
    - speaker: otto
      text: 皆さんの未来を楽しみにしています。
      translations:
        en: I look forward to your futures.
        zh: 我期待着你们的未来。
    - speaker: otto
      text: さて、次に二つ目の話ですが。
      translations:
        en: Now, moving on to my second point.
        zh: 那么，接下来讲第二件事。
