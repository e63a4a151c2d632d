export const jobList = {
  jobs: {
    title: 'Jobs',
    search: 'Ticket, vehicle or serial',
    newJob: 'New Job',
  },
  queue: {
    title: 'Queue',
    search: 'Ticket or serial',
  },
  card: {
    timeInStage: '{{duration}} in this stage',
    overdue_one: '{{count}} day overdue',
    overdue_other: '{{count}} days overdue',
    offRoad: 'Vehicle off road',
    unreadComments_one: '{{count}} new comment',
    unreadComments_other: '{{count}} new comments',
  },
  offline: {
    search: 'Only jobs saved on this phone were searched.',
    noMatch: 'No job saved on this phone matches “{{search}}”. Connect to search all jobs.',
  },
  tabs: {
    active: 'Active',
    closed: 'Closed',
    all: 'All',
    incoming: 'Incoming',
    in_progress: 'In progress',
    done: 'Done',
  },
  empty: {
    all: {
      title: 'No jobs yet',
      message: 'Send your first filters for cleaning and follow them here until they are back.',
    },
    active: {
      title: 'No active jobs',
      message: 'Nothing is out for cleaning. Your earlier jobs are under Closed.',
    },
    closed: {
      title: 'No closed jobs',
      message: 'A job moves here when its ticket is closed, cancelled or rejected.',
    },
    incoming: {
      title: 'No incoming jobs',
      message: 'A job appears here when a customer chooses your centre.',
    },
    in_progress: {
      title: 'No jobs in progress',
      message: 'Accept a job under Incoming to start work on it.',
    },
    done: {
      title: 'No finished jobs',
      message: 'A job moves here once its filters are delivered.',
    },
  },
  noMatch: {
    title: 'No matching jobs',
    message: 'Nothing matches “{{search}}”. Check the spelling, or try a part of the number.',
    action: 'Clear the search',
  },
  loadFailed: 'Jobs did not load',
  refreshFailed: 'This list may be out of date',
  nextPageFailed: 'More jobs did not load',
  nextAction: {
    chooseCentre: 'Choose a centre',
    close: 'Check results and close',
    readRejection: 'See why it was rejected',
    accept: 'Review and accept',
    enterQc_one: 'Enter QC for {{count}} filter',
    enterQc_other: 'Enter QC for {{count}} filters',
    prepareDelivery: 'Get it ready for delivery',
    reviewDispute: 'Review the customer’s issue',
  },
} as const;
