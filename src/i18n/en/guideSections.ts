export const guideSections = {
  opening: {
    title: 'Opening an account',
    answer: 'A guardian opens it before the girl turns 10, with ₹250 or more.',
    keywords: 'eligibility age documents sisters',
    points: {
      documents: {
        title: 'What to take',
        text: 'Her birth certificate, the opening form and at least ₹250.',
      },
      count: {
        title: 'How many accounts',
        text: 'One for each girl, and at most two for a family.',
      },
      twins: {
        title: 'Twins or triplets',
        text: 'Twins or triplets in the first or second birth allow more accounts, on an affidavit. This does not apply to a second birth if the first left two or more surviving girls.',
      },
      operator: {
        title: 'Who runs it',
        text: 'The guardian runs the account. From 18, she runs it herself.',
      },
      grandparents: {
        title: 'Opened by a grandparent',
        text: 'Since 1 October 2024, an account opened by a grandparent who is not the legal guardian must pass to a parent or legal guardian.',
      },
      earlyAccounts: {
        title: 'Older girls, when the scheme began',
        text: 'Under the 2016 Rules, girls born from 2 December 2003 could open an account until 2 December 2015.',
      },
      nationalisedBanks: {
        title: 'Post offices and nationalised banks',
        text: 'Besides the post office: State Bank of India, Punjab National Bank, Bank of Baroda, Bank of India, Bank of Maharashtra, Canara Bank, Central Bank of India, Indian Bank, Indian Overseas Bank, Punjab & Sind Bank, UCO Bank and Union Bank of India.',
      },
      otherBanks: {
        title: 'Other authorised banks',
        text: 'IDBI, ICICI, Axis and HDFC. Not every branch of a bank offers the account.',
      },
    },
    source:
      'The 2019 Scheme, paragraphs 3 and 6. The grandparent rule and the list of banks come from press reports and guides.',
  },
  deposits: {
    title: 'Deposits',
    answer: 'Pay ₹250 to ₹1,50,000 in each financial year, for 15 years.',
    keywords: 'maximum payment invest tenure',
    points: {
      minimum: {
        title: 'The yearly minimum',
        text: '₹250 between 1 April and 31 March. Before April 2018 it was ₹1,000. A year below the minimum is a default.',
      },
      maximum: {
        title: 'The yearly limit',
        text: '₹1,50,000 for each account. Anything above it earns nothing and is returned.',
      },
      amount: {
        title: 'Each deposit',
        text: 'After opening, any multiple of ₹50. In Tanaya, record one below ₹250 through “Copy the paper passbook”.',
      },
      period: {
        title: 'How long',
        text: 'From the opening date to the day before its 15th anniversary. Her age does not change this.',
      },
      maturity: {
        title: 'Maturity',
        text: 'The account matures 21 years after opening. It keeps earning after deposits end.',
      },
      cheque: {
        title: 'Paying by cheque',
        text: 'The deposit counts from the day the cheque clears.',
      },
    },
    source:
      'The 2019 Scheme, paragraphs 4 and 9. The cheque rule comes from press reports and guides.',
  },
  interest: {
    title: 'Interest',
    answer: 'Each month earns on its lowest balance after the 5th, so pay by the 5th.',
    keywords: 'compounding returns',
    points: {
      rate: {
        title: 'The rate',
        text: 'The government sets it each quarter, and it applies to the whole balance. The latest confirmed rate is {{rate}}% a year.',
      },
      monthly: {
        title: 'Month by month',
        text: 'A month earns one twelfth of the rate on the lowest balance between the close of the 5th and the end of the month.',
      },
      timing: {
        title: 'After the 5th',
        text: "A later deposit earns from the next month. A withdrawal on any day lowers that month's interest.",
      },
      crediting: {
        title: 'Added once a year',
        text: "The year's interest is added at the end of 31 March, and then earns interest itself. It is rounded once to the rupee: 50 paise or more counts as ₹1.",
      },
      earlierCutoff: {
        title: 'Older deposits',
        text: 'From April 2016 to December 2019 the day was the 10th, not the 5th.',
      },
    },
    source:
      'The 2019 Scheme, paragraph 5(2). The earlier day, from the 2016 Rules, comes from press reports and guides.',
  },
  withdrawal: {
    title: 'Withdrawal',
    answer: 'Up to 50% for her education, once she turns 18 or passes 10th standard.',
    keywords: 'college school studies partial',
    points: {
      limit: {
        title: 'How much',
        text: 'Half of the balance at the end of the previous financial year, and no more than the fees.',
      },
      documents: {
        title: 'What to take',
        text: 'An admission offer or a fee slip that shows the fees.',
      },
      instalments: {
        title: 'One sum or instalments',
        text: 'Take it at once, or at most one instalment a year for at most five years.',
      },
      loan: {
        title: 'No loan',
        text: "The scheme gives no loan. The post office's form is titled loan/withdrawal because other schemes share it.",
      },
    },
    source: 'The 2019 Scheme, paragraph 8.',
  },
  prematureClosure: {
    title: 'Premature closure',
    answer: "Only on the girl's death, or on extreme compassionate grounds after five years.",
    keywords: 'close early medical emergency',
    points: {
      compassionate: {
        title: 'Compassionate grounds',
        text: "Her life-threatening illness, or the guardian's death. The account must be at least five years old.",
      },
      death: {
        title: "On the girl's death",
        text: "The balance earns the scheme's rate until that date, and the savings-account rate after it.",
      },
    },
    source: 'The 2019 Scheme, paragraph 7.',
  },
  marriageClosure: {
    title: 'Closing for marriage',
    answer: 'The account may close early if she is at least 18 on her wedding day.',
    keywords: 'closure married',
    points: {
      window: {
        title: 'When',
        text: 'From one month before the wedding to three months after it.',
      },
      otherwise: {
        title: 'If it stays open',
        text: 'It matures as usual, 21 years after opening.',
      },
    },
    source: 'The 2019 Scheme, paragraph 9(2).',
  },
  revival: {
    title: 'Default and revival',
    answer: "For each missed year, pay a ₹50 penalty and that year's minimum.",
    keywords: 'revive fine late inactive lapsed discontinued',
    points: {
      default: {
        title: 'What a default is',
        text: 'A financial year that ended with less than the minimum: ₹250, or ₹1,000 before April 2018.',
      },
      interest: {
        title: 'Interest continues',
        text: 'A defaulted account still earns the full rate.',
      },
      cost: {
        title: 'At the counter',
        text: "Pay the penalty and the arrears, and this year's minimum if it is unpaid. The arrears join the balance; the penalty does not.",
      },
      example: {
        title: 'An example',
        text: "Four missed years, 2017-18 to 2020-21, revived in July 2021: penalty ₹200, arrears ₹1,750 and that year's ₹250 make ₹2,200.",
      },
      deadline: {
        title: 'The last date',
        text: 'Revival is possible until the 15 years of deposits end.',
      },
    },
    source: 'The 2019 Scheme, paragraphs 4(4) and 4(5).',
  },
  transfer: {
    title: 'Transfer',
    answer: 'The account can move to any post office or authorised bank in India.',
    keywords: 'shift moving',
    points: {
      branch: {
        title: 'Before you go',
        text: 'Not every bank branch offers the account, so ask the new branch first.',
      },
    },
    source: 'Press reports and guides.',
  },
  tax: {
    title: 'Tax (80C, EEE)',
    answer: 'The deposit, the interest and the payout are all exempt from tax.',
    keywords: 'taxable ITR rebate',
    points: {
      deduction: {
        title: 'The deduction',
        text: 'Deposits lower your taxable income. This was Section 80C of the 1961 Act, and is section 123 of the Income-tax Act, 2025 from 1 April 2026.',
      },
      regime: {
        title: 'Old regime only',
        text: 'The deduction applies only in the old tax regime. Interest and payout are exempt in both regimes.',
      },
      limit: {
        title: 'One limit for all your savings',
        text: 'The ₹1.5 lakh limit is for each taxpayer. All your daughters and your other savings share it.',
      },
    },
    source: 'The Income-tax Act, 1961. The new section number comes from press reports and guides.',
  },
  rateHistory: {
    title: 'Rate history',
    answer: 'The rate is {{rate}}% a year, confirmed through {{confirmedDate}}.',
    keywords: 'interest past old',
    points: {
      later: {
        title: 'Later months',
        text: 'They use the latest rate and are marked as assumed, until you add or confirm that quarter in Settings.',
      },
    },
    source: "The National Savings Institute's table of rates.",
  },
  gazette: {
    title: 'Gazette notifications',
    answer: 'The rules in force are the 2019 Scheme, G.S.R. 914(E).',
    keywords: 'law amendment circular',
    points: {
      gsr214: {
        title: 'G.S.R. 214(E) · 2 April 2025',
        text: 'The fee for changing a nomination is removed.',
      },
      gsr109: { title: 'G.S.R. 109(E) · 12 February 2024', text: 'The rate becomes 8.2%.' },
      gsr488: {
        title: 'G.S.R. 488(E) · 3 July 2023',
        text: 'General Rules: change of guardian or name.',
      },
      gsr288: { title: 'G.S.R. 288(E) · 5 May 2020', text: 'The rate becomes 7.6%.' },
      gsr914: { title: 'G.S.R. 914(E) · 12 December 2019', text: 'The current Scheme.' },
      gsr1003: {
        title: 'G.S.R. 1003(E) · 5 October 2018',
        text: 'The Government Savings Promotion General Rules.',
      },
      gsr617: { title: 'G.S.R. 617(E) · 5 July 2018', text: 'The minimum is lowered to ₹250.' },
      gsr323: { title: 'G.S.R. 323(E) · 18 March 2016', text: 'The 2016 Rules.' },
      gsr863: { title: 'G.S.R. 863(E) · 2 December 2014', text: 'The first rules.' },
    },
    source: 'The Gazette of India. G.S.R. 617(E) is known from press reports and guides.',
  },
  calculation: {
    title: 'How we calculate',
    answer: "By the Scheme's rules, to the rupee. Where it is silent, we say what we chose.",
    keywords: 'calculation formula difference',
    points: {
      calculator: {
        title: 'The Calculator',
        text: 'It assumes an account opened on 1 April, one rate for 21 years, and 15 years of payments, each by 5 April or by the 5th of the month.',
      },
      rounding: {
        title: 'Why other sites differ',
        text: "We round each year's interest to the rupee, as the Scheme says. ₹1,50,000 a year at 8.2% gives ₹71,82,127; tables that skip the rounding show ₹71,82,119.",
      },
      passbook: {
        title: 'The Passbook',
        text: "It uses your real dates and each quarter's real rate. A balance that you confirm from the paper passbook replaces ours for that year, and later years build on it.",
      },
      notRecorded: {
        title: 'Years that you have not copied',
        text: 'When a paper balance brings money forward, earlier years without deposits show as “Not recorded”, not as defaulted. You can mark one as missed.',
      },
      maturity: {
        title: 'Our rule: the last year',
        text: 'It earns for the months completed before maturity or an early closing date. Nothing is earned after that.',
      },
      leapDay: {
        title: 'Our rule: 29 February',
        text: 'In other years, its anniversary is 28 February.',
      },
      sixteenthYear: {
        title: 'Our rule: the 16th year',
        text: 'Deposits usually end partway through a 16th financial year. We never mark that year as defaulted.',
      },
      arrears: {
        title: 'Our rule: arrears',
        text: 'They count toward the limit of the year in which you pay them, not toward its minimum.',
      },
      withdrawals: {
        title: 'Our rule: later instalments',
        text: "She can take the first withdrawal's limit less what she has taken so far, up to this year's 50%. Nothing remains after this financial year's instalment, after the fifth year, or once the account has ended.",
      },
      scenario: {
        title: "Our rule: the Planner's start",
        text: 'It starts from her newest saved plan. Without one it repeats her latest year with deposits: her last amount each month if that year had six or more, otherwise its total each year.',
      },
      plannedDeposits: {
        title: 'Our rule: future deposits',
        text: "They fall on each 5th from next month, or each 5 April from the next financial year, within each year's limit. Your chosen rate applies from the next quarter.",
      },
    },
    source:
      "The 2019 Scheme, paragraphs 4, 5, 8 and 9. Points marked “Our rule” are Tanaya's own choices.",
  },
} as const;
