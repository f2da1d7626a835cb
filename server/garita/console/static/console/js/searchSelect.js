/** Select2 replaces each select with elements that the field's label does not name. */
function labelSearchSelects() {
  for (const select of document.querySelectorAll('select.admin-autocomplete')) {
    const valueElement = document.getElementById(`select2-${select.id}-container`);
    valueElement.setAttribute('aria-label', select.labels[0].textContent);
  }
}

// jQuery runs ready handlers in order, so this one follows Django's, which starts Select2.
window.django.jQuery(labelSearchSelects);
