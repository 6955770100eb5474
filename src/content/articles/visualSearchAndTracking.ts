import type { Article } from './article';

export const visualSearchAndTracking: Article = {
  id: 'visual-search-and-tracking',
  pillar: 'sustained',
  title: { en: 'Finding and following what you see', zh: '目光如何寻找与追踪' },
  summary: {
    en: 'Why some things jump out, and how many you can follow at once.',
    zh: '为什么有的东西一眼可见，你又能同时盯住几个目标。',
  },
  body: {
    en: `A red umbrella in a crowd of black ones seems to find you. Your own black umbrella takes much longer. Although you feel that you see a whole scene at once, you can examine only a little of it at a time.

## What research found

In 1980, Anne Treisman and Garry Gelade proposed an explanation. When a target can be recognised only by a combination of features, such as its colour together with its shape, attention has to visit the items in turn. Their experiments broadly agreed with this idea.

Attention can also be shared. In 1988, Zenon Pylyshyn and Ron Storm found that people could follow up to five moving objects among ten identical ones. They did far better than would be expected if they were checking each target in turn.

That number is not fixed. In a 2007 study, people could follow as many as eight objects when the movement was slow, and only one when it was very fast.

## What it does not show

These studies explain why the tasks are hard. They do not test whether practice makes anyone a faster reader, a safer driver or a better player of ball games. Reviews of brain training find clear gains on the practised task and little evidence of gains in daily life.

## What the drills ask of you

- **Focus lock** marks a few discs, then sets them moving among identical ones. Try resting your gaze near the middle of the group, and see whether that suits you better than chasing each disc.
- **Number grid** asks you to find numbers in order. Those you have found do not fade, so the grid stays just as crowded to the end.
- **Letter cancellation** asks for a combination: the right letter with the right number of dots. Many items match on only one. Going row by row saves you from checking the same place twice.

At higher levels the discs move faster, the grid grows and the time shrinks. Losing a target now and then is part of working near your limit.`,
    zh: `一片黑伞里有一把红伞，你不用找就能看见；要从中认出自己那把黑伞，可就费事多了。我们总觉得眼前的景象尽收眼底，其实每一刻能细看的只有一小部分。

## 研究发现了什么

1980 年，特雷斯曼和盖拉德提出了一种解释：如果目标要靠几个特征的组合才能认出来，比如既看颜色又看形状，注意力就得一个一个地查过去。他们的实验结果大体支持这个想法。

注意力也可以分给几处。1988 年，派利夏恩和斯托姆发现，在十个一模一样、四处移动的物体中，人最多能同时盯住五个。如果只是轮流查看每个目标，成绩远不会有这么好。

这个数目并不固定。2007 年的一项研究显示，物体移动得慢，人最多可以追踪八个；移动得非常快，就只能跟住一个。

## 哪些还不能下结论

这些研究解释了任务难在哪里，却没有检验练习能否让人读书更快、开车更稳、打球更好。关于脑力训练的综述发现，练过的任务确有进步，但日常生活因此受益的证据很少。

## 这些练习要你做什么

- **专注锁定**：先标出几个圆点，再让它们混入相同的圆点中移动。不妨把目光放在这几个目标的中间，看看是否比逐个追着看更顺手。
- **数字方格**：按顺序找出数字。找过的格子不会变暗，所以直到最后，干扰都一样多。
- **字母划消**：字母和点数都对，才是目标，而许多符号只对了一半。一行一行地看，可以避免重复检查。

等级越高，圆点越快，方格越多，时间也越紧。在接近自己上限的难度下练习，偶尔跟丢、看漏都很正常。`,
  },
  sources: [
    'Treisman, A. M., & Gelade, G. (1980). A feature-integration theory of attention. Cognitive Psychology, 12, 97–136.',
    'Pylyshyn, Z. W., & Storm, R. W. (1988). Tracking multiple independent targets: evidence for a parallel tracking mechanism. Spatial Vision, 3(3), 179–197.',
    'Alvarez, G. A., & Franconeri, S. L. (2007). How many objects can you track? Evidence for a resource-limited attentive tracking mechanism. Journal of Vision, 7(13):14, 1–10. doi:10.1167/7.13.14',
    'Simons, D. J., Boot, W. R., Charness, N., Gathercole, S. E., Chabris, C. F., Hambrick, D. Z., & Stine-Morrow, E. A. L. (2016). Do “brain-training” programs work? Psychological Science in the Public Interest, 17(3), 103–186.',
  ],
};
