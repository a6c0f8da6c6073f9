-- Of the usual 100 samples, one chance match makes a rare term look common, and the planner then walks every lead in order.
alter table leads alter column search_text set statistics 1000;
analyze leads (search_text);
