import type { progress as source } from '../en/progress';
import type { Translation } from '../translation';

export const progress: Translation<typeof source> = {
  allDrills: '全部练习',
  filterTitle: '查看哪个练习',
  filterLabel: '练习：{{name}}',
  rangeLabel: '时间范围',
  days_other: '{{count}} 天',
  dateTime: '{{date}} {{time}}',
  playMore: {
    title: '多练几次就能看到趋势',
    firstSessions: '开始训练后，你的时长、达标天数和成绩都会记在这里。',
    allDrills: '同一个练习完成两次，就能看到它的图表。',
    oneDrill: '最近 {{dayCount}} 天内完成两次，就能看到图表。',
    browse: '选一个练习',
    open: '去练{{name}}',
  },
  totals: {
    time: '训练时长',
    activeDays_other: '练了 {{count}} 天',
    sessions: '训练次数',
    finished: '完整练完',
  },
  goals: {
    title: '达标天数',
    count: '{{goalDayCount}} / {{dayCount}} 天',
    bestStreak: '历史最长连续',
    calendarSummary:
      '{{firstDate}}至{{lastDate}}的日历。达标 {{metCount}} 天，练了但未达标 {{partialCount}} 天，未训练 {{noneCount}} 天。',
    states: { none: '未训练', partial: '练了一些', met: '已达标' },
  },
  minutes: {
    title: '每日时长',
    goal: '目标 {{goalMin}} 分钟',
    summary: '{{firstDate}}至{{lastDate}}的每日时长。共 {{total}}，单日最多 {{highest}}。',
  },
  charts: {
    level: '等级',
    hint: '每个点是一次训练，点按可查看成绩。',
    summary:
      '{{title}}，共 {{count}} 次训练：{{firstDate}}为 {{first}}，{{lastDate}}为 {{last}}。最低 {{lowest}}，最高 {{highest}}。',
    notRecorded: '没有记录',
    earlier: '{{title}}：往前看',
    later: '{{title}}：往后看',
    nextLevel: '下次为 {{level}} 级',
    levelUp: '达到 {{accuracy}} 即升级',
    lowerIsBetter: '越低越好',
    average: '移动平均',
    units: { minutes: '分钟', seconds: '秒', milliseconds: '毫秒' },
  },
  trend: {
    findingLevel: {
      title: '正在寻找适合你的等级',
      body: '到目前为止，你每次都升了级。等难度跟上你之后，才会开始计算趋势。',
    },
    tooFewSessions: {
      title_other: '再练 {{count}} 次',
      row_other: '再练 {{count}} 次可看趋势',
      body: '单次成绩难免起伏。最初的连续升级结束后，需要近期的 {{minSessionCount}} 次成绩才能看出趋势。',
    },
    improving: {
      title: '正在进步',
      body: '在相同等级下，你在这个练习中的正确率比之前更高。依据近 {{dayCount}} 天的 {{sessionCount}} 次训练。',
    },
    lower: {
      title: '最近有所回落',
      body: '在相同等级下，你在这个练习中的正确率比之前低。有起有落很常见。依据近 {{dayCount}} 天的 {{sessionCount}} 次训练。',
    },
    noChange: {
      title: '暂无明显变化',
      body: '在相同等级下，你在这个练习中的正确率仍在正常起伏的范围内。依据近 {{dayCount}} 天的 {{sessionCount}} 次训练。',
    },
    method: {
      title: '这是怎么算出来的',
      climb: {
        title: '不算最初的连续升级',
        body: '每个人都从 1 级开始，起初的升级大多只是练习在寻找合适的难度。',
      },
      comparison: {
        title: '只在相同条件下比较',
        body: '我们只比较等级和方式都相同、且完整练完的训练的正确率。无论图表显示多少天，趋势都依据最近 {{dayCount}} 天。',
      },
      chance: {
        title: '把运气考虑在内',
        body: '只有后来的成绩更高（或更低）的次数多到难以用运气解释，才算有变化。即便如此，偶尔仍可能只是巧合。',
      },
      scope: {
        title: '只针对这个练习',
        body: '趋势描述的是你在这个练习中的成绩，不代表你的健康状况或日常生活中的注意力。',
      },
    },
  },
  drills: {
    title: '练过的项目',
    unscored: '计入训练时长',
  },
  history: {
    title: '训练记录',
    empty: '最近 {{dayCount}} 天没有训练记录。',
    abandoned: '中途退出',
    showMore: '显示更多',
    shownCount: '已显示 {{shownCount}} 条，共 {{totalCount}} 条',
  },
};
