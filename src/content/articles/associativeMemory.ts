import type { Article } from './article';

export const associativeMemory: Article = {
  id: 'associative-memory',
  pillar: 'memory',
  title: { en: 'Remembering what goes where', zh: '记住什么在哪里' },
  summary: {
    en: 'Linking two things is a different job from recognising each one.',
    zh: '认得两样东西是一回事，把它们对上号是另一回事。',
  },
  body: {
    en: `You know the face and you know the name, but you cannot put them together. Or you clearly remember putting down your keys, just not where. Much of remembering is about links between things, and psychologists call this associative memory.

## What research found

One way to study it is to hide patterns in boxes, show where each one is, and then ask people to put pattern and place back together. Abstract patterns are useful because they come with few ready-made associations. A 2016 review describes 30 years of work with one such test, which is widely used in memory research and clinical assessment.

Other research asks what makes a link last. In a 2008 experiment, people learnt pairs of words. Once they had got a pair right, some went on studying it and others went on being asked to recall it. Repeated recall made a large difference to what they remembered later. Further study did not. Bringing something back to mind is itself a part of learning it.

## What it does not show

The drill in this app borrows the general idea of pairing patterns with places. It is not the clinical test, and its scores cannot be compared with that test’s results. It cannot screen for any memory condition or protect you from one. If you or someone close to you is worried about your memory, talk to a doctor.

The recall experiment was about remembering the very words that were practised. It does not show that recalling patterns will help you with names or keys.

## What the drill asks of you

In **Paired associates**, boxes open one at a time and some contain a pattern. Each pattern then appears again, and you tap the box it came from. Higher levels bring more patterns and more boxes, with less time to look.

- Give each pattern a quick nickname, such as “kite” or “comb”.
- Join the name to the place: “kite, top left”.
- When an empty box opens, use the moment to recall an earlier pair.
- Think before you tap, because your first answer is the one that counts.`,
    zh: `脸是熟的，名字也听过，偏偏对不上号；明明记得放下了钥匙，就是想不起放在哪儿。很多时候，要记的其实是事物之间的联系，心理学家称之为“联结记忆”。

## 研究发现了什么

有一种研究方法，是把图形藏进盒子，逐一展示，再请人把图形和位置对应起来。之所以用抽象图形，是因为它们很少自带现成的联想。2016 年的一篇综述回顾了这样一项测验 30 年来的研究，它在记忆研究和临床评估中应用很广。

另一些研究关心怎样才能记得牢。在 2008 年的一个实验里，参与者学习成对的词语。答对某一对之后，有人继续反复看，有人则继续反复回想。结果，反复回想让日后的记忆好了许多，反复看却没有效果。把学过的东西想起来，本身就是学习的一部分。

## 哪些还不能下结论

本应用只是借用了图形与位置配对的思路，并不是那项临床测验，成绩也不能与之对照。它不能筛查任何记忆方面的疾病，也起不到防护作用。如果你或身边的人对你的记忆状况有所担心，请咨询医生。

那个回想实验考察的，是练过的那些词语记得牢不牢。它并不能说明，回想图形会让你更容易记住人名或找到钥匙。

## 这项练习要你做什么

在**图形配对**中，盒子逐个打开，其中一些装着图形。随后图形会一个个再次出现，请你点出它原来所在的盒子。等级越高，图形和盒子越多，看的时间也越短。

- 随口给图形起个名字，比如“风筝”“梳子”。
- 把名字和位置连起来记：“风筝，左上角”。
- 打开的是空盒子时，趁机回想一下前面的配对。
- 想好再点，计分只看第一次的回答。`,
  },
  sources: [
    'Barnett, J. H., Blackwell, A. D., Sahakian, B. J., & Robbins, T. W. (2016). The Paired Associates Learning (PAL) test: 30 years of CANTAB translational neuroscience from laboratory to bedside in dementia research. doi:10.1007/7854_2015_5001',
    'Karpicke, J. D., & Roediger, H. L. (2008). The critical importance of retrieval for learning. Science, 319(5865), 966–968.',
  ],
};
