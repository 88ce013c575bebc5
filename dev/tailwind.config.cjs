// In a browser, NativeWind throws at start-up unless dark mode is by class.
module.exports = { ...require('../mobile/tailwind.config.js'), darkMode: 'class' };
