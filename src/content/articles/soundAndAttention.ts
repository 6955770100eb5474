import type { Article } from './article';

export const soundAndAttention: Article = {
  id: 'sound-and-attention',
  pillar: 'recovery',
  title: { en: 'Background sound, or silence?', zh: '要背景声，还是要安静' },
  summary: {
    en: 'Steady noise helps some people a little and hinders others a little.',
    zh: '平稳的噪声对有些人略有帮助，对另一些人略有妨碍。',
  },
  body: {
    en: `Some people settle best with a fan humming or rain on the window. Others need a closed door and no sound at all. Recordings of noise are often sold as an aid to concentration, but the evidence suggests that it depends on who is listening.

## What research found

Two kinds of sound have had particular attention. White noise is an even hiss, like a radio between stations. Pink noise has less energy in the high notes, so it sounds softer and fuller.

A 2024 review combined 13 studies of how these sounds affect performance on tasks. For young people with ADHD or marked attention problems, noise brought a small improvement on average. For the comparison groups without those difficulties, it made performance slightly worse. The two effects were of about the same size, in opposite directions.

## What it does not show

The review concerned young people doing set tasks. It does not tell us what happens over a working day, or in later adult life. It covered white and pink noise, so its findings cannot simply be stretched to rain, café sounds or music.

The effects were small averages, and individuals differ. Liking noise does not suggest that you have ADHD, and disliking it does not rule that out. Background sound is not a treatment.

## In your practice

Think of sound as a preference. If you are unsure, start with it off.

- **Try both ways.** Alternate sound and silence over several sessions of one drill, at the same level if you can. A single good result could be chance.
- **Keep the volume low.** You should still be able to hear someone speaking to you. If a room is loud, moving is better than drowning it out.
- **Leave room for the drill.** When you are listening for a beat or for spoken letters, make sure that they are easy to hear.
- **Go by comfort.** If your scores look much the same either way, choose what you enjoy.`,
    zh: `有人伴着风扇声或窗外的雨声最能静下心，有人却非得关上门，一点动静都不能有。各种噪声录音常被宣传为专注的帮手，但从证据来看，有没有用，要看听的人是谁。

## 研究发现了什么

有两种声音格外受研究者关注。白噪声是均匀的“沙沙”声，像收音机没调到台；粉红噪声的高频成分较少，听起来更柔和、更厚实。

2024 年的一篇综述汇总了 13 项研究，考察这两种声音对任务表现的影响。对有注意缺陷多动障碍（ADHD）或明显注意问题的年轻人，噪声平均带来了小幅的提升；对没有这些困难的对照组，噪声反而让表现略有下降。两种效应大小相近，方向相反。

## 哪些还不能下结论

这篇综述考察的是年轻人完成指定任务时的情况，说明不了听上一整个工作日会怎样，也说明不了年长一些的人会怎样。它只涉及白噪声和粉红噪声，结论不能直接套用到雨声、咖啡馆的环境声或音乐上。

这些效应只是不大的平均值，个体之间各有不同。喜欢噪声不代表你有 ADHD，不喜欢也不能排除。背景声不是治疗手段。

## 练习时怎么做

把声音当作个人喜好就好。拿不定主意，就先不开。

- **两种都试试**。选同一项练习，尽量在同一等级下，有声、无声交替练几次。只有一次成绩好，可能是碰巧。
- **音量放低**。以还能听清别人对你说话为宜。周围太吵时，换个地方比用声音盖过去更好。
- **别盖住练习本身的声音**。需要听节拍或字母读音时，要确保听得清楚。
- **以舒服为准**。如果成绩差不多，喜欢哪种就用哪种。`,
  },
  sources: [
    'Nigg, J. T., Bruton, A., Kozlowski, M. B., Johnstone, J. M., & Karalunas, S. L. (2024). Systematic review and meta-analysis: do white noise or pink noise help with task performance in youth with attention-deficit/hyperactivity disorder or with elevated attention problems? Journal of the American Academy of Child & Adolescent Psychiatry, 63(8), 778–788.',
  ],
};
