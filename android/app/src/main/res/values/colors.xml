<resources>
    <color name="brand">#4A68DC</color>
    <color name="page">#F9F7FF</color>
</resources>
