performance.mark('start');
