export const { threadId, residentId, messagesUrl, uploadUrl, csrfToken } = document.getElementById('thread').dataset;
