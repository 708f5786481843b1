"""The app's 12 category colours, ordered so that consecutive ones are easy to tell apart."""

DISTINCT_CATEGORY_COLORS = (
    "#3E8FB8",
    "#C9A227",
    "#CF6682",
    "#3F9463",
    "#7B66B5",
    "#D9822B",
    "#2A9D94",
    "#C8553D",
    "#4F6FB5",
    "#8A9A3B",
    "#AD5FA3",
    "#857A6C",
)
