export const jobList = {
  jobs: {
    title: 'जॉब',
    search: 'टिकट, गाड़ी या सीरियल',
    newJob: 'नया जॉब',
  },
  queue: {
    title: 'कतार',
    search: 'टिकट या सीरियल',
  },
  card: {
    timeInStage: 'इस स्टेज में {{duration}}',
    overdue_one: '{{count}} दिन की देरी',
    overdue_other: '{{count}} दिन की देरी',
    offRoad: 'गाड़ी खड़ी है',
    unreadComments_one: '{{count}} नया कमेंट',
    unreadComments_other: '{{count}} नए कमेंट',
  },
  offline: {
    search: 'सिर्फ़ इस फ़ोन में सेव जॉब में खोजा गया।',
    noMatch: 'इस फ़ोन में सेव कोई जॉब “{{search}}” से नहीं मिलता। सभी जॉब में खोजने के लिए इंटरनेट चालू करें।',
  },
  tabs: {
    active: 'चालू',
    closed: 'बंद',
    all: 'सभी',
    incoming: 'नए',
    in_progress: 'काम जारी',
    done: 'पूरे',
  },
  empty: {
    all: {
      title: 'अभी कोई जॉब नहीं',
      message: 'अपने फ़िल्टर सफ़ाई के लिए भेजें और वापस आने तक उनका स्टेटस यहाँ देखें।',
    },
    active: {
      title: 'कोई चालू जॉब नहीं',
      message: 'अभी कोई फ़िल्टर सफ़ाई के लिए नहीं गया है। पिछले जॉब “बंद” में हैं।',
    },
    closed: {
      title: 'कोई बंद जॉब नहीं',
      message: 'टिकट बंद, रद्द या नामंज़ूर होने पर जॉब यहाँ आता है।',
    },
    incoming: {
      title: 'कोई नया जॉब नहीं',
      message: 'ग्राहक के आपका सेंटर चुनने पर जॉब यहाँ दिखेगा।',
    },
    in_progress: {
      title: 'किसी जॉब पर काम जारी नहीं',
      message: 'काम शुरू करने के लिए “नए” में से कोई जॉब स्वीकार करें।',
    },
    done: {
      title: 'अभी कोई जॉब पूरा नहीं हुआ',
      message: 'फ़िल्टर डिलीवर होने पर जॉब यहाँ आता है।',
    },
  },
  noMatch: {
    title: 'कोई जॉब नहीं मिला',
    message: '“{{search}}” के लिए कुछ नहीं मिला। स्पेलिंग देखें, या नंबर का कुछ हिस्सा डालें।',
    action: 'खोज हटाएँ',
  },
  loadFailed: 'जॉब लोड नहीं हुए',
  refreshFailed: 'यह लिस्ट पुरानी हो सकती है',
  nextPageFailed: 'बाकी जॉब लोड नहीं हुए',
  nextAction: {
    chooseCentre: 'सेंटर चुनें',
    close: 'नतीजे देखकर बंद करें',
    readRejection: 'नामंज़ूर होने की वजह देखें',
    accept: 'देखकर स्वीकार करें',
    enterQc_one: '{{count}} फ़िल्टर का QC भरें',
    enterQc_other: '{{count}} फ़िल्टर का QC भरें',
    prepareDelivery: 'डिलीवरी की तैयारी करें',
    reviewDispute: 'ग्राहक की शिकायत देखें',
  },
} as const;
