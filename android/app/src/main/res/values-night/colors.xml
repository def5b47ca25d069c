<resources>
    <color name="page">#141414</color>
    <color name="frame">#8B897D</color>
    <color name="text">#F2EFE6</color>
    <color name="action">#2EC167</color>
</resources>
