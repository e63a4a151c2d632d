export const reportViewer = {
  title: 'रिपोर्ट',
  document: '{{ticketNumber}} की रिपोर्ट',
  downloading: 'रिपोर्ट डाउनलोड हो रही है',
  downloadFailed: 'रिपोर्ट डाउनलोड नहीं हुई',
  notSaved: 'यह रिपोर्ट अभी आपके फ़ोन में नहीं है',
  outdated: 'यह रिपोर्ट बनने के बाद QC के नतीजे बदले हैं।',
  superseded: 'यह पुराना वर्ज़न है। इसकी जगह नई रिपोर्ट आ चुकी है।',
  missingTitle: 'अभी कोई रिपोर्ट नहीं',
  missingMessage: 'सेंटर डिलीवरी शुरू करने से पहले रिपोर्ट जोड़ेगा।',
  unreadableTitle: 'यह PDF नहीं खुल पाई',
  unreadableMessage: 'किसी दूसरे ऐप में खोलने के लिए इसे सेव या शेयर करें।',
} as const;
