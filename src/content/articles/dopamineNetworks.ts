import type { Article } from './article';

export const dopamineNetworks: Article = {
  id: 'dopamine-networks',
  pillar: 'inhibition',
  title: { en: 'What dopamine really does', zh: '多巴胺究竟在做什么' },
  summary: {
    en: 'It is involved in learning and motivation, and more is not always better.',
    zh: '它参与学习和动机，而且并非越多越好。',
  },
  body: {
    en: `Dopamine is often described as the pleasure chemical, something to top up or cut back as you please. The real story is less tidy and more interesting. It is one of the messengers that nerve cells use, and it is involved in learning and motivation.

## What research found

A well-known 1997 paper drew on recordings of dopamine cells in monkeys. The cells appeared to signal the gap between the reward an animal expected and the one it got. A pleasant surprise counted for more than a reward that arrived as predicted. A signal like that is useful for learning, because it marks the moments when expectations need to change.

More is not always better. A 2011 review concluded that working memory and cognitive control tend to be best at intermediate levels of dopamine. Drugs that act on it have different effects depending on the person and the task.

Dopamine has also been studied in ADHD. A 2009 imaging study compared 53 unmedicated adults with ADHD and 44 adults without it. On average, markers of dopamine in reward regions were lower in the first group.

## What it does not show

A difference between two groups does not reveal its cause, and it says nothing certain about any one person. Feeling bored or distracted is not a reading of your dopamine.

None of these studies tested an app. Clearmere cannot measure your dopamine, and there is no evidence that its drills raise it, reset it or clear it out. Be wary of any product that promises to.

## In your practice

The drills tell you how you did, so that you can compare what you expected with what happened. When an error surprises you, take a moment after the session to ask why. Were you hurrying, or had you lost the rule?

It is also natural for a drill to feel less exciting once it is familiar. Try another, keep the session short or take a day off. Medals and streaks are records of your practice and nothing more.`,
    zh: `多巴胺常被说成“快乐物质”，好像可以随意补充或戒除。真实情况没这么简单，却更有意思。它是神经细胞之间传递信息的物质之一，参与学习和动机。

## 研究发现了什么

1997 年的一篇著名论文分析了猴子多巴胺神经元的活动，发现这些细胞传递的似乎是预期奖励与实际奖励之间的落差。意外之喜引起的反应，要强于意料之中的奖励。这样的信号对学习很有用，因为它标出了预期需要修正的时刻。

多巴胺并非越多越好。2011 年的一篇综述指出，工作记忆和认知控制往往在多巴胺水平适中时表现最好；作用于多巴胺的药物，效果也因人、因任务而异。

多巴胺与注意缺陷多动障碍（ADHD）的关系也受到关注。2009 年的一项脑成像研究比较了 53 名未用药的成年患者和 44 名对照者，发现平均而言，前者奖赏相关脑区的多巴胺指标较低。

## 哪些还不能下结论

两组人之间有差异，并不能说明差异从何而来，也不能据此判断某一个人。觉得无聊、容易分心，都不是多巴胺高低的读数。

这些研究检验的都不是手机应用。澄心测不了你的多巴胺，也没有证据表明这里的练习能让它升高、复位或得到清理。遇到这样许诺的产品，不妨多留个心眼。

## 练习时怎么做

练习会告诉你做得怎么样，方便你对照预想和实际。如果某个错误出乎意料，结束后可以想一想：是太急了，还是一时忘了规则？

一项练习做熟了，新鲜感变淡也很自然。可以换一项，练短一点，或者歇一天。奖章和连续天数只是练习的记录，仅此而已。`,
  },
  sources: [
    'Schultz, W., Dayan, P., & Montague, P. R. (1997). A neural substrate of prediction and reward. Science, 275(5306), 1593–1599. doi:10.1126/science.275.5306.1593',
    'Cools, R., & D’Esposito, M. (2011). Inverted-U-shaped dopamine actions on human working memory and cognitive control. doi:10.1016/j.biopsych.2011.03.028',
    'Volkow, N. D., Wang, G.-J., Kollins, S. H., et al. (2009). Evaluating dopamine reward pathway in ADHD: clinical implications. JAMA, 302(10), 1084–1091. doi:10.1001/jama.2009.1308',
  ],
};
