import type { Article } from './article';

export const readingYourScores: Article = {
  id: 'reading-your-scores',
  pillar: 'sustained',
  title: { en: 'How to read your scores', zh: '怎样看待你的成绩' },
  summary: {
    en: 'One result is noisy; a trend over weeks tells you more.',
    zh: '单次成绩难免起伏，几周的走势更值得看。',
  },
  body: {
    en: `A number on a screen looks exact. But play the same drill twice in an afternoon and you will probably get two different results, although you are the same person. Knowing why makes the good days and the bad ones easier to take.

## What research found

Scores rise with familiarity. In a 2010 study, 36 healthy adults took the same tests again and again. Simply retaking them raised their scores, most of all at the beginning, before the results levelled off. This is called a practice effect.

Scores also wobble. A 2018 study gave people seven classic attention and control tasks on two occasions. For most tasks, the first result was a poor guide to the second. A task can show a dependable effect across a group and still say little about one person.

A large analysis in 2019 pointed the same way: scores on self-control tasks were less stable over time than answers to questionnaires.

## What it does not show

None of this makes a score meaningless. It is a record of how you did on that drill, on that day. It is not a measure of your intelligence or your health. If a score rises by a fifth, that does not mean your attention has grown by a fifth.

## In your practice

- **Expect quick early gains.** Much of that is learning the rules and the buttons.
- **Read accuracy together with level.** A session with at least 85% accuracy moves you up, as far as level 10. The drill then gets harder, so accuracy may stay flat or dip even as you improve.
- **Give the level time to settle.** Everyone starts at level 1, so the first climb is mostly the drill finding the right difficulty.
- **Compare like with like.** Phones differ in how quickly they register a touch. Use the same one, at a similar time of day.
- **Look across weeks.** The trend in Progress waits for several sessions before it says anything. Even then, take it as a hint.`,
    zh: `屏幕上的数字看起来很精确。可是同一个下午把同一项练习做两遍，人还是那个人，成绩却多半不一样。明白其中的缘故，成绩好坏就都容易平常看待了。

## 研究发现了什么

熟悉了，分数自然会涨。2010 年的一项研究让 36 名健康成年人反复做同一套测验。仅仅是重做，成绩就提高了：起初涨得最多，随后趋于平稳。这叫作“练习效应”。

分数还会上下波动。2018 年的一项研究请人先后两次完成七种经典的注意与控制任务，结果在多数任务上，第一次的成绩都不太能预示第二次。一项任务可以在群体中得出稳定的规律，却未必量得准某一个人。

2019 年的一项大规模分析也有类似的发现：自我控制任务的得分，还不如问卷得分稳定。

## 哪些还不能下结论

这并不是说成绩毫无意义。它记下了你那一天在那一项练习中的表现，但衡量不了智力或健康。分数提高两成，也不等于注意力提高了两成。

## 练习时怎么做

- **起初进步快很正常**。其中很大一部分，是你熟悉了规则和按键。
- **正确率要和等级一起看**。一次练习的正确率达到 85% 就会升级，最高到 10 级。难度随之增加，所以即使你在进步，正确率也可能持平甚至回落。
- **给等级一点时间**。人人都从 1 级开始，最初的连续升级，多半只是在寻找适合你的难度。
- **在相同条件下比较**。不同手机响应触摸的快慢不同，尽量用同一部，在相近的时段练习。
- **看几周的走势**。应用要积累若干次练习才会给出趋势；即便给出了，也只当作参考。`,
  },
  sources: [
    'Bartels, C., Wegrzyn, M., Wiedl, A., Ackermann, V., & Ehrenreich, H. (2010). Practice effects in healthy adults: a longitudinal study on frequent repetitive cognitive testing. BMC Neuroscience, 11, 118. doi:10.1186/1471-2202-11-118',
    'Hedge, C., Powell, G., & Sumner, P. (2018). The reliability paradox: why robust cognitive tasks do not produce reliable individual differences. Behavior Research Methods. doi:10.3758/s13428-017-0935-1',
    'Enkavi, A. Z., Eisenberg, I. W., Bissett, P. G., Mazza, G. L., MacKinnon, D. P., Marsch, L. A., & Poldrack, R. A. (2019). Large-scale analysis of test-retest reliabilities of self-regulation measures. Proceedings of the National Academy of Sciences, 5472–5477.',
  ],
};
