export const entries = {
  experience: {
    title: 'Doświadczenie',
    add: 'Dodaj doświadczenie',
    ongoing: 'Nadal tu pracuję',
    empty: 'Dodaj swoje miejsca pracy i zlecenia.',
  },
  education: {
    title: 'Wykształcenie',
    add: 'Dodaj wykształcenie',
    ongoing: 'Nadal się tu uczę',
    empty: 'Dodaj szkołę zawodową, naukę zawodu lub kursy.',
  },
  fields: {
    role: 'Stanowisko',
    employer: 'Pracodawca',
    description: 'Zakres prac',
    school: 'Szkoła lub ośrodek',
    qualification: 'Zawód lub tytuł',
    startDate: 'Od',
    endDate: 'Do',
  },
  hints: {
    trade: 'Firmy z zagranicy przeczytają go w swoim języku.',
    description: 'Metody, maszyny, materiały, rodzaje budów.',
    qualification: 'Na przykład: technik elektryk',
  },
  deleteTitle: 'Usunąć ten wpis?',
  deleteMessage: 'Zniknie z Twojego profilu i z następnego CV, które utworzysz.',
};
