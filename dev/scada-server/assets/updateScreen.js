function updateScreen() {
  document.querySelector('#clock').textContent = new Date().toLocaleTimeString('en-GB');
  for (const element of document.querySelectorAll('[data-value]')) {
    element.textContent = (Number(element.dataset.value) + Math.random()).toFixed(1);
  }
}

updateScreen();
setInterval(updateScreen, 1000);
